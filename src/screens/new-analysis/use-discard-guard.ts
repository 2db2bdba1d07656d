import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';

/** Asks before a close, a back button or a swipe loses the form. Returns the way out for a save. */
export const useDiscardGuard = (dirty: boolean) => {
    const { t } = useTranslation('newAnalysis');
    const navigation = useNavigation();
    const confirm = useConfirm();
    const saved = useRef(false);

    usePreventRemove(dirty, async ({ data }) => {
        const mayLeave =
            saved.current ||
            (await confirm({
                title: t('discard.title'),
                message: t('discard.message'),
                confirmLabel: t('discard.confirm'),
                cancelLabel: t('discard.cancel'),
            }));
        if (mayLeave) navigation.dispatch(data.action);
    });

    return () => {
        saved.current = true;
    };
};
