import { useTranslation } from 'react-i18next';

import { useToast } from './use-toast';

/** Runs a change that is saved on the device at once, and says so when the device cannot save it. */
export const useSaving = () => {
    const { t } = useTranslation('components');
    const toast = useToast();
    return (change: () => void, whenSaved?: string): void => {
        try {
            change();
        } catch {
            return toast(t('notSaved'));
        }
        if (whenSaved) toast(whenSaved);
    };
};
