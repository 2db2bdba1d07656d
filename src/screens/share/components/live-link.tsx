import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { fieldStyles } from '@/components/forms/field';
import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { useShare } from '@/hooks/use-share';
import { formatDate } from '~/report/labels';

interface LiveLinkProps {
    share: NonNullable<ReturnType<typeof useShare>['share']>;
    uploaded: number;
    revoking: boolean;
    onSend(): void;
    onCopy(): void;
    /** Absent when this device has no video to send. */
    onUpload?(): void;
    onRevoke(): void;
}

const ICONS = {
    uploading: CloudUpload,
    waiting: CloudOff,
    done: Check,
    failed: VideoOff,
    expired: VideoOff,
    no_video: VideoOff,
};

const styles = StyleSheet.create((theme) => ({
    link: { paddingRight: theme.space(1.25) },
    progress: { paddingBottom: theme.space(4) },
}));

export const LiveLink = (props: LiveLinkProps) => {
    const { share, uploaded, revoking, onSend, onCopy, onUpload, onRevoke } = props;
    const { t } = useTranslation('share');
    const { upload } = share;
    const percent = Math.floor(uploaded * 100);
    const sending = upload === 'uploading' || upload === 'waiting';
    const absent = upload === 'failed' || upload === 'no_video';
    return (
        <>
            <Row gap={2} style={[fieldStyles.control, styles.link]}>
                <Text variant="small" numberOfLines={1} selectable grow>
                    {share.url}
                </Text>
                <IconButton icon={Copy} label={t('copy')} onPress={onCopy} />
            </Row>
            <RowGroup>
                <Stack style={sending && styles.progress}>
                    <ListRow
                        icon={ICONS[upload]}
                        label={t(`video.${upload}`, { percent })}
                        detail={share.failureReason ?? t(`video.${upload}Detail`, { percent })}
                    />
                    {sending && <ProgressBar value={uploaded} label={t('progress')} />}
                </Stack>
                {absent && onUpload && (
                    <ListRow icon={CloudUpload} label={t('uploadAgain')} onPress={onUpload} />
                )}
                {(sending || upload === 'done') && (
                    <ListRow
                        icon={CalendarClock}
                        label={t('expires', { date: formatDate(share.videoExpiresAt) })}
                        detail={t('expiresDetail')}
                    />
                )}
            </RowGroup>
            <Stack gap={1}>
                <Button icon={Share} label={t('send')} onPress={onSend} />
                <Button kind="quiet" label={t('revoke')} busy={revoking} onPress={onRevoke} />
            </Stack>
        </>
    );
};
