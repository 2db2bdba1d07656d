import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Analysis } from '@/crud/records';
import { paths } from '@/helpers/paths';
import { usePickVideoAgain } from '@/hooks/use-pick-video-again';
import { useVideo } from '@/hooks/use-video';
import { useWorkspace } from '@/hooks/use-workspace';

import { ProgressFrame } from './progress-frame';

interface StoppedProps {
    analysis: Analysis;
    state: 'failed' | 'cancelled';
}

export const Stopped = ({ analysis, state }: StoppedProps) => {
    const { t } = useTranslation('progress');
    const { id, failureReason, kept, revision } = analysis;
    const { analyses } = useWorkspace();
    const video = useVideo(analysis);
    const pickAgain = usePickVideoAgain(analysis, () =>
        Promise.reject(new Error(t('differentVideo'))),
    );
    const retryIfPicked = (outcome: string) => outcome === 'picked' && analyses.retry(id);
    const needsVideo = kept?.revision !== revision && !video.loading && !video.revisable;

    const footer = (
        <>
            {needsVideo ? (
                <Button
                    label={t('pickAgain')}
                    busy={pickAgain.isPending}
                    onPress={() => pickAgain.mutate(undefined, { onSuccess: retryIfPicked })}
                />
            ) : (
                <Button label={t(`${state}.action`)} onPress={() => analyses.retry(id)} />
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
            {pickAgain.data === 'denied' && <Notice kind="warning" message={t('denied')} />}
        </ProgressFrame>
    );
};
