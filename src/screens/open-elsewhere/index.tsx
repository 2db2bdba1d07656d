import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { useServices } from '@/hooks/use-services';

const OpenElsewhereScreen = () => {
    const { t } = useTranslation();
    const { session, onError } = useServices();
    return (
        <Screen>
            <EmptyState
                title={t('elsewhere.title')}
                message={t('elsewhere.message')}
                action={{
                    label: t('elsewhere.action'),
                    onPress: () => session.restore().catch(onError),
                }}
            />
        </Screen>
    );
};

export default OpenElsewhereScreen;
