import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { accessOf } from '@/helpers/access';

import { useServices } from './use-services';
import { useToast } from './use-toast';
import { useWorkspace } from './use-workspace';

export const useAccount = () => {
    const { clock } = useServices();
    const account = useStore(useWorkspace().membership.account);
    /** A function, because a trial can run out while a screen stays open. */
    const accessNow = () => accessOf(account.entitlement, clock.now());
    return { account, accessNow };
};

/** Asks the server again each time that the screen comes into view. With no answer, the last stands. */
export const useAccountRefresh = (): void => {
    const { membership } = useWorkspace();
    useQuery({
        queryKey: ['account-refresh'],
        queryFn: () => membership.pull().then(() => null),
        enabled: useIsFocused(),
        staleTime: 0,
    });
};

export const useRestorePurchases = (onRestored?: () => void) => {
    const { t } = useTranslation();
    const { clock } = useServices();
    const { membership } = useWorkspace();
    const toast = useToast();
    return useMutation({
        mutationFn: membership.restore,
        onSuccess: (account) => {
            const restored = account && accessOf(account.entitlement, clock.now()) === 'allowed';
            toast(t(restored ? 'restore.done' : 'restore.nothing'));
            if (restored) onRestored?.();
        },
    });
};
