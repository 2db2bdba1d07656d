import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/layout/card';
import { RowGroup } from '@/components/layout/list-row';
import { Section } from '@/components/layout/section';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ReliabilityBadge } from '@/components/report/reliability-badge';
import { TimeChip } from '@/components/report/time-chip';
import { ASPECT_LABELS } from '~/contract/disciplines';
import type { Finding } from '~/contract/report';
import { WORDS } from '~/report/labels';
import type { ColourRole } from '~/report/tokens';
import { splitClaim } from '~/report/top-habits';

import { useOpenPlayer } from '../hooks/use-open-report';
import { Idea } from './idea';

const styles = StyleSheet.create((theme) => ({
    first: { gap: theme.space(2), paddingTop: theme.space(3) },
    row: { paddingVertical: theme.space(3.5) },
}));

const Source = ({ habit, tone }: { habit: Finding; tone: ColourRole }) => (
    <Row gap={2} wrap>
        <Text variant="caption" tone={tone}>
            {ASPECT_LABELS[habit.aspect]}
        </Text>
        <ReliabilityBadge reliability={habit.reliability} tone={tone} />
    </Row>
);

const FirstHabit = ({ habit }: { habit: Finding }) => {
    const { playChip } = useOpenPlayer();
    const { headline, evidence } = splitClaim(habit.text);
    return (
        <Card kind="accent" style={styles.first}>
            <Row gap={3}>
                <Stack grow>
                    <Source habit={habit} tone="onAccent" />
                </Stack>
                <TimeChip tSec={habit.timestamps[0]} onAccent onPress={() => playChip(habit)} />
            </Row>
            <Text variant="figure" tone="onAccent">
                {headline}
            </Text>
            {!!evidence && (
                <Text variant="label" tone="onAccent">
                    {evidence}
                </Text>
            )}
            {!!habit.idea && <Idea idea={habit.idea} tone="onAccent" />}
        </Card>
    );
};

const Habit = ({ habit }: { habit: Finding }) => {
    const { playChip } = useOpenPlayer();
    const { headline, evidence } = splitClaim(habit.text);
    return (
        <Row gap={3} style={styles.row}>
            <Stack gap={0.5} grow>
                <Source habit={habit} tone="muted" />
                <Text variant="bodyStrong">{headline}</Text>
                {!!evidence && (
                    <Text variant="small" tone="muted">
                        {evidence}
                    </Text>
                )}
            </Stack>
            <TimeChip tSec={habit.timestamps[0]} onPress={() => playChip(habit)} />
        </Row>
    );
};

export const TopHabits = ({ habits: [first, ...rest] }: { habits: Finding[] }) => {
    const { t } = useTranslation('report');
    return (
        <Section title={WORDS.topHabits}>
            {first ? <FirstHabit habit={first} /> : <Text tone="muted">{t('noHabits')}</Text>}
            {rest.length > 0 && (
                <RowGroup>
                    {rest.map((habit) => (
                        <Habit key={habit.id} habit={habit} />
                    ))}
                </RowGroup>
            )}
        </Section>
    );
};
