import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import { ListRow, RowGroup } from '@/components/layout/list-row';
import { useConfirm } from '@/hooks/use-confirm';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';

export const LeaveRows = () => {
    const { t } = useTranslation('account');
    const { session } = useServices();
    const { outbox } = useWorkspace();
    const confirm = useConfirm();
    const deletion = useMutation({ mutationFn: session.deleteAccount });

    const signOut = async () => {
        const agreed = await confirm({
            title: t('signOut.title'),
            message: t(outbox.hasUnsent() ? 'signOut.unsent' : 'signOut.message'),
            confirmLabel: t('signOut.label'),
            safe: true,
        });
        if (agreed) await session.signOut();
    };

    const deleteAccount = async () => {
        const agreed = await confirm({
            title: t('delete.title'),
            message: t('delete.message'),
            confirmLabel: t('delete.confirm'),
        });
        if (agreed) deletion.mutate();
    };

    return (
        <>
            {deletion.error && (
                <Notice kind="danger" title={t('delete.failed')} message={deletion.error.message} />
            )}
            <RowGroup>
                <ListRow icon={LogOut} label={t('signOut.label')} onPress={signOut} />
                <ListRow
                    icon={Trash}
                    label={t('delete.label')}
                    danger
                    busy={deletion.isPending}
                    onPress={deleteAccount}
                />
            </RowGroup>
        </>
    );
};
