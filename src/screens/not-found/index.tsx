import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { paths } from '@/helpers/paths';

const NotFoundScreen = ({ subject = 'page' }: { subject?: 'page' | 'analysis' }) => {
    const { t } = useTranslation();
    return (
        <Screen>
            <EmptyState
                title={t('notFound.title')}
                message={t(`notFound.${subject}`)}
                action={{
                    label: t('notFound.action'),
                    onPress: () => router.dismissTo(paths.library),
                }}
            />
        </Screen>
    );
};

export default NotFoundScreen;
