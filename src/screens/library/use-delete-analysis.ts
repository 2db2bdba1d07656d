import { useTranslation } from 'react-i18next';

import type { Analysis } from '@/crud/records';
import { useConfirm } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { useWorkspace } from '@/hooks/use-workspace';

/** Asks, then deletes. */
export const useDeleteAnalysis = () => {
    const { t } = useTranslation('library');
    const { analyses, outbox } = useWorkspace();
    const confirm = useConfirm();
    const toast = useToast();

    return async ({ id, opponentName, share }: Analysis): Promise<void> => {
        const agreed = await confirm({
            title: t('delete.title'),
            message: t('delete.message', { name: opponentName }),
            confirmLabel: t('delete.confirm'),
        });
        if (!agreed) return;
        analyses.remove(id);
        // A link works until the server has heard, and the user must not believe otherwise.
        if (share) await outbox.wake();
        toast(t(share && analyses.get(id) ? 'delete.linkLater' : 'delete.done'));
    };
};
