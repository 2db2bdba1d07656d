import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

import { Notice } from './notice';

export const GalleryDenied = () => {
    const { t } = useTranslation('newAnalysis');
    const { videos, onError } = useServices();
    return (
        <Notice
            kind="warning"
            title={t('denied.title')}
            message={t('denied.message')}
            action={{
                label: t('denied.action'),
                onPress: () => videos.openSettings().catch(onError),
            }}
        />
    );
};
