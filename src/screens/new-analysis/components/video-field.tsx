import { useMutation } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { GalleryDenied } from '@/components/feedback/gallery-denied';
import { Notice } from '@/components/feedback/notice';
import { LoadingState } from '@/components/feedback/states';
import { Field } from '@/components/forms/field';
import { Card } from '@/components/layout/card';
import { Divided } from '@/components/layout/divided';
import { Icon } from '@/components/primitives/icon';
import { Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { formatBytes } from '@/helpers/format';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import type { KeptVideo, VideoPick } from '@/services/types';
import { VIDEO_LIMITS } from '~/contract/limits';

import { ChosenVideo } from './chosen-video';

interface VideoFieldProps {
    video: KeptVideo | undefined;
    error?: string;
    onChange(video: KeptVideo): void;
    onSample(): void;
}

const LIMITS = {
    seconds: VIDEO_LIMITS.minSec,
    hours: VIDEO_LIMITS.maxSec / 3600,
    size: formatBytes(VIDEO_LIMITS.maxBytes),
};

const styles = StyleSheet.create((theme) => ({
    card: { padding: theme.space(4), paddingBottom: theme.space(1), gap: theme.space(1) },
    choose: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(4),
        paddingBottom: theme.space(3),
    },
    tile: {
        padding: theme.space(5),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.accent,
    },
}));

export const VideoField = ({ video, error, onChange, onSample }: VideoFieldProps) => {
    const { t } = useTranslation('newAnalysis');
    const { videos, onError } = useServices();
    const { looseVideos } = useWorkspace();

    const choose = useMutation({
        mutationFn: async (source: 'gallery' | 'sample'): Promise<VideoPick> =>
            source === 'sample'
                ? { kind: 'picked', video: await videos.importSample() }
                : videos.pick(),
        onSuccess: (pick, source) => {
            if (pick.kind !== 'picked') return;
            looseVideos.mark(pick.video.name);
            looseVideos.sweep(pick.video.name).catch(onError);
            onChange(pick.video);
            if (source === 'sample') onSample();
        },
    });

    useEffect(() => () => void looseVideos.sweep().catch(onError), [looseVideos, onError]);

    const fromGallery = () => choose.mutate('gallery');
    return (
        <Field label={t('video.label')} error={error}>
            {choose.isPending ? (
                <Card>
                    <LoadingState label={t('video.opening')} />
                </Card>
            ) : video ? (
                <ChosenVideo video={video} onChange={fromGallery} />
            ) : (
                <Card style={styles.card}>
                    <Divided>
                        <Touchable onPress={fromGallery} style={styles.choose}>
                            <View style={styles.tile}>
                                <Icon as={Video} size={24} tone="onAccent" />
                            </View>
                            <Stack gap={0.5} grow>
                                <Text variant="subheading">{t('video.choose')}</Text>
                                <Text variant="small" tone="muted">
                                    {t('video.limits', LIMITS)}
                                </Text>
                            </Stack>
                        </Touchable>
                        <Button
                            kind="quiet"
                            size="small"
                            icon={Play}
                            label={t('video.sample')}
                            onPress={() => choose.mutate('sample')}
                        />
                    </Divided>
                </Card>
            )}
            {choose.error && (
                <Notice kind="danger" title={t('video.refused')} message={choose.error.message} />
            )}
            {choose.data?.kind === 'denied' && <GalleryDenied />}
        </Field>
    );
};
