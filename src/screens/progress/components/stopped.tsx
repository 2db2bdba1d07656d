import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { GalleryDenied } from '@/components/feedback/gallery-denied';
import { Notice } from '@/components/feedback/notice';
import { Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Analysis } from '@/crud/records';
import { paths } from '@/helpers/paths';
import { useAccount } from '@/hooks/use-account';
import { usePickVideoAgain } from '@/hooks/use-pick-video-again';
import { useVideo } from '@/hooks/use-video';
import { useWorkspace } from '@/hooks/use-workspace';

import { ProgressFrame } from './progress-frame';

interface StoppedProps {
    analysis: Analysis;
    state: 'failed' | 'cancelled';
}

export const Stopped = ({ analysis, state }: StoppedProps) => {
    const { t } = useTranslation(['progress', 'report']);
    const { id, failureReason, kept, keptSetup, revision, pulledVersion } = analysis;
    const { accessNow } = useAccount();
    const { analyses } = useWorkspace();
    const video = useVideo(analysis);
    const pickAgain = usePickVideoAgain(analysis, () =>
        Promise.reject(new Error(t('differentVideo'))),
    );
    const retryIfPicked = (outcome: string) => outcome === 'picked' && analyses.retry(id);
    const needsVideo = kept?.revision !== revision && !video.loading && !video.revisable;
    const needsPlan = pulledVersion === null && accessNow() !== 'allowed';

    // Analysing again takes seconds, and also puts back what the Player draws.
    const undoCorrection = () =>
        keptSetup && video.revisable
            ? analyses.analyse(id, keptSetup)
            : analyses.keepLastReport(id);

    const footer = (
        <>
            {needsPlan && (
                <Button label={t('seePlans')} onPress={() => router.navigate(paths.paywall)} />
            )}
            {needsVideo ? (
                <Button
                    label={t('pickAgain')}
                    disabled={needsPlan}
                    busy={pickAgain.isPending}
                    onPress={() => pickAgain.mutate(undefined, { onSuccess: retryIfPicked })}
                />
            ) : (
                <Button
                    kind={needsPlan ? 'secondary' : 'primary'}
                    disabled={needsPlan && !kept}
                    label={t(`${state}.action`)}
                    onPress={() => analyses.retry(id)}
                />
            )}
            {!kept && !needsPlan && video.revisable && (
                <Button
                    kind="quiet"
                    label={t('report:corrections.pickAgain')}
                    onPress={() => router.push(paths.pickAgain(id))}
                />
            )}
            {kept && kept.revision < revision && (
                <Button kind="secondary" label={t('undo')} onPress={undoCorrection} />
            )}
            {kept && (
                <Button
                    kind="quiet"
                    label={t('openReport')}
                    onPress={() => router.dismissTo(paths.report(id))}
                />
            )}
        </>
    );
    return (
        <ProgressFrame analysis={analysis} footer={footer}>
            <Stack gap={2}>
                <Text role="heading" variant="title">
                    {t(`${state}.title`)}
                </Text>
                <Text tone="muted">{t(`${state}.message`)}</Text>
            </Stack>
            {!!failureReason && <Notice kind="danger" message={failureReason} />}
            {pickAgain.error && <Notice kind="danger" message={pickAgain.error.message} />}
            {pickAgain.data === 'denied' && <GalleryDenied />}
        </ProgressFrame>
    );
};
