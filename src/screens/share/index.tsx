import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/overlays/sheet';
import type { Analysis } from '@/crud/records';
import { useConfirm } from '@/hooks/use-confirm';
import { useServices } from '@/hooks/use-services';
import { useShare } from '@/hooks/use-share';
import { useToast } from '@/hooks/use-toast';
import { useVideo } from '@/hooks/use-video';
import { SHARED_VIDEO_DAYS } from '~/contract/limits';

import { Consent } from './components/consent';
import { LiveLink } from './components/live-link';

interface ShareProps {
    analysis: Analysis;
    onClose(): void;
}

const ShareContent = ({ analysis, onClose }: ShareProps) => {
    const { t } = useTranslation('share');
    const { share, uploaded, create, revoke } = useShare(analysis);
    const video = useVideo(analysis);
    const { sharing } = useServices();
    const confirm = useConfirm();
    const toast = useToast();
    const hasVideo = video.loading || video.uri !== null;
    const error = revoke.error ?? create.error;

    const announce = (outcome: Promise<string>) =>
        outcome.then(
            (how) => how === 'copied' && toast(t('copied')),
            () => toast(t('notSent')),
        );
    const send = (url: string) =>
        announce(sharing.shareLink(url, t('subject', { name: analysis.opponentName })));

    // A link that was made with no video has no consent for one yet.
    const uploadAgain = async () => {
        const agreed = await confirm({
            title: t('consent.upload'),
            message: `${t('consent.uploadDetail')} ${t('consent.expiry', { days: SHARED_VIDEO_DAYS })}.`,
            confirmLabel: t('uploadAgain'),
            safe: true,
        });
        if (agreed) create.mutate();
    };

    const askToRevoke = async () => {
        const agreed = await confirm({
            title: t('revokeTitle'),
            message: t('revokeDetail'),
            confirmLabel: t('revokeConfirm'),
        });
        if (!agreed) return;
        revoke.mutate(undefined, {
            onSuccess: () => {
                onClose();
                toast(t('revoked'));
            },
        });
    };

    return (
        <>
            {error && <Notice kind="danger" message={error.message} />}
            {share && (analysis.status !== 'ready' || analysis.detailsUnsent) && (
                <Notice kind="warning" message={t('behind')} />
            )}
            {share ? (
                <LiveLink
                    share={share}
                    uploaded={uploaded}
                    revoking={revoke.isPending}
                    onSend={() => send(share.url)}
                    onCopy={() => announce(sharing.copy(share.url).then(() => 'copied'))}
                    onUpload={hasVideo ? uploadAgain : undefined}
                    onRevoke={askToRevoke}
                />
            ) : (
                <Consent
                    hasVideo={hasVideo}
                    busy={create.isPending}
                    onAgree={() => create.mutate(undefined, { onSuccess: send })}
                />
            )}
        </>
    );
};

const ShareSheet = ({ open, ...content }: ShareProps & { open: boolean }) => {
    const { t } = useTranslation('share');
    return (
        <Sheet open={open} title={t('title')} onClose={content.onClose}>
            <ShareContent {...content} />
        </Sheet>
    );
};

export default ShareSheet;
