import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { Picture } from '@/components/layout/poster';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { formatBytes } from '@/helpers/format';
import { usePreview } from '@/hooks/use-preview';
import type { KeptVideo } from '@/services/types';
import { formatClock } from '~/contract/time';

const styles = StyleSheet.create((theme) => ({
    card: { padding: theme.space(4) },
    picture: { width: theme.space(24), height: theme.space(18) },
}));

export const ChosenVideo = ({ video, onChange }: { video: KeptVideo; onChange(): void }) => {
    const { t } = useTranslation('newAnalysis');
    const { durationSec, sizeBytes } = video.facts;
    const uri = usePreview(video.name, durationSec / 2);
    return (
        <Card style={styles.card}>
            <Row gap={3}>
                <Picture uri={uri} style={styles.picture} />
                <Stack gap={0.5} grow>
                    <Text variant="bodyStrong" numberOfLines={2}>
                        {video.label ?? t('video.unnamed')}
                    </Text>
                    <Text variant="small" tone="muted">
                        {formatClock(durationSec)} · {formatBytes(sizeBytes)}
                    </Text>
                </Stack>
                <IconButton icon={RefreshCw} label={t('video.change')} onPress={onChange} />
            </Row>
        </Card>
    );
};
