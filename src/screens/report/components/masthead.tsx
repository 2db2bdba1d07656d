import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ReliabilityBadge } from '@/components/report/reliability-badge';
import { DISCIPLINES } from '~/contract/disciplines';
import { formatClock } from '~/contract/time';
import { lengthOf } from '~/engine/spans';
import { BANNER, formatDate } from '~/report/labels';

import { useOpenReport } from '../hooks/use-open-report';

/** A longer name is set smaller, so that the first habit stays in view. */
const SHORT_NAME = 24;

const styles = StyleSheet.create((theme) => ({
    banner: {
        paddingHorizontal: theme.space(3),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.surface,
    },
}));

export const Masthead = () => {
    const { analysis, report } = useOpenReport();
    const { opponentName, fightDate } = analysis;
    const facts = [
        DISCIPLINES[report.discipline].label,
        fightDate && formatDate(fightDate),
        formatClock(lengthOf(report.stretch)),
    ];
    return (
        <Stack gap={3}>
            <Stack gap={0.5}>
                <Text variant="label" tone="muted">
                    {facts.filter(Boolean).join(' · ')}
                </Text>
                <Text
                    role="heading"
                    variant={opponentName.length > SHORT_NAME ? 'figure' : 'display'}
                >
                    {opponentName}
                </Text>
            </Stack>
            <Stack gap={0.5}>
                <ReliabilityBadge reliability={report.reliability} large />
                <Text variant="small" tone="muted">
                    {report.reliabilityReason}
                </Text>
            </Stack>
            <Row gap={2} style={styles.banner}>
                <Icon as={Info} size={14} tone="muted" />
                <Text variant="caption">{BANNER}</Text>
            </Row>
        </Stack>
    );
};
