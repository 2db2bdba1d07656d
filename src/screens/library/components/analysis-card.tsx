import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from '@/components/feedback/progress-bar';
import { StatusChip } from '@/components/feedback/status-chip';
import { Card } from '@/components/layout/card';
import { Poster } from '@/components/layout/poster';
import { Icon } from '@/components/primitives/icon';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { Analysis } from '@/crud/records';
import { useActivity } from '@/hooks/use-activity';
import { DISCIPLINES } from '~/contract/disciplines';
import { formatClock } from '~/contract/time';
import { formatDate } from '~/report/labels';

interface AnalysisCardProps {
    analysis: Analysis;
    onOpen(): void;
    onOptions(): void;
}

const CHIP_KINDS = {
    draft: 'neutral',
    queued: 'neutral',
    analysing: 'onAccent',
    uploading: 'live',
    generating: 'live',
    waiting: 'warning',
    ready: 'neutral',
    failed: 'danger',
    cancelled: 'warning',
} as const;

const styles = StyleSheet.create((theme) => ({
    card: { padding: theme.space(4) },
    poster: { width: theme.space(19), height: theme.space(19) },
    words: { paddingRight: theme.space(7) },
    bar: { paddingHorizontal: theme.space(1), paddingBottom: theme.space(1) },
    // Over the card and not in it, because a button cannot hold another.
    options: {
        position: 'absolute',
        top: theme.space(8),
        right: theme.space(1),
        width: theme.size.touch,
        height: theme.size.touch,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));

export const AnalysisCard = ({ analysis, onOpen, onOptions }: AnalysisCardProps) => {
    const { t } = useTranslation(['library', 'common']);
    const { opponentName, discipline, fightDate, createdAt, video, share } = analysis;
    const { state, label, percent, timeLeft } = useActivity(analysis);
    const live = state === 'analysing';
    const [strong, weak] = live
        ? (['onAccent', 'onAccent'] as const)
        : (['text', 'muted'] as const);
    const facts = [formatClock(video.durationSec), ...(share ? [t('shared')] : [])].join(' · ');

    return (
        <View>
            <Card kind={live ? 'accent' : 'surface'} onPress={onOpen} style={styles.card}>
                <Row gap={4} align="flex-start">
                    <Poster analysis={analysis} style={styles.poster} />
                    <Stack gap={1.5} grow style={styles.words}>
                        <Text variant="caption" tone={weak}>
                            {DISCIPLINES[discipline].label} · {formatDate(fightDate ?? createdAt)}
                        </Text>
                        <Text variant="subheading" tone={strong} numberOfLines={2}>
                            {opponentName}
                        </Text>
                        <Row gap={2} wrap>
                            <StatusChip label={label} kind={CHIP_KINDS[state]} />
                            <Text variant="caption" tone={weak}>
                                {state === 'draft' ? t('pickFighter') : facts}
                            </Text>
                        </Row>
                    </Stack>
                </Row>
                {live && (
                    <Stack gap={2} style={styles.bar}>
                        <ProgressBar value={percent / 100} label={label} onAccent />
                        <Row gap={3} justify="space-between">
                            <Text variant="label" tone={strong} tabular>
                                {t('common:percent', { percent })}
                            </Text>
                            <Text variant="caption" tone={weak}>
                                {timeLeft}
                            </Text>
                        </Row>
                    </Stack>
                )}
            </Card>
            <Touchable
                aria-label={t('options', { name: opponentName })}
                onPress={onOptions}
                style={styles.options}
            >
                <Icon as={Ellipsis} tone={weak} />
            </Touchable>
        </View>
    );
};
