import { useTranslation } from 'react-i18next';

import { GalleryDenied } from '@/components/feedback/gallery-denied';
import { Notice } from '@/components/feedback/notice';
import { EmptyState } from '@/components/feedback/states';
import { Card } from '@/components/layout/card';
import type { Analysis } from '@/crud/records';
import { useConfirm } from '@/hooks/use-confirm';
import { usePickVideoAgain } from '@/hooks/use-pick-video-again';

interface MissingVideoProps {
    analysis: Analysis;
    trouble: 'missing' | 'unplayable' | 'different';
}

/** The analysed video is not the one that plays, and the user can pick it again. */
export const MissingVideo = ({ analysis, trouble }: MissingVideoProps) => {
    const { t } = useTranslation('player');
    const confirm = useConfirm();
    const different = { title: t('missing.differentTitle'), message: t('missing.differentDetail') };
    const pick = usePickVideoAgain(analysis, () =>
        confirm({ ...different, confirmLabel: t('missing.useAnyway'), safe: true }),
    );
    const action = { label: t('missing.pick'), busy: pick.isPending, onPress: () => pick.mutate() };
    return (
        <>
            {trouble === 'different' ? (
                <Notice kind="warning" {...different} action={action} />
            ) : (
                <Card>
                    <EmptyState
                        title={t(trouble === 'missing' ? 'missing.title' : 'missing.unplayable')}
                        message={t('missing.detail')}
                        action={action}
                    />
                </Card>
            )}
            {pick.error && <Notice kind="danger" message={pick.error.message} />}
            {pick.data === 'denied' && <GalleryDenied />}
        </>
    );
};
