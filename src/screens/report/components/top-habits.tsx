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

import { useOpenPlayer } from '../hooks/use-open-report';
import { Idea } from './idea';

const styles = StyleSheet.create((theme) => ({ row: { paddingVertical: theme.space(4) } }));

const Habit = ({ habit, first }: { habit: Finding; first?: boolean }) => {
    const { playChip } = useOpenPlayer();
    const [strong, quiet] = first
        ? (['onAccent', 'onAccent'] as const)
        : (['text', 'muted'] as const);
    return (
        <Stack gap={first ? 3 : 1.5} style={!first && styles.row}>
            <Row gap={3}>
                <Stack gap={0.5} grow>
                    <Row gap={2} wrap>
                        <Text variant="caption" tone={quiet}>
                            {ASPECT_LABELS[habit.aspect]}
                        </Text>
                        <ReliabilityBadge reliability={habit.reliability} tone={quiet} />
                    </Row>
                    <Text variant={first ? 'heading' : 'bodyStrong'} tone={strong}>
                        {habit.title}
                    </Text>
                </Stack>
                <TimeChip
                    tSec={habit.timestamps[0]}
                    onAccent={first}
                    onPress={() => playChip(habit)}
                />
            </Row>
            <Text variant={first ? 'bodyStrong' : 'small'} tone={strong}>
                {habit.text}
            </Text>
            {!!habit.idea && <Idea idea={habit.idea} tone={quiet} />}
        </Stack>
    );
};

export const TopHabits = ({ habits: [first, ...rest] }: { habits: Finding[] }) => {
    const { t } = useTranslation('report');
    return (
        <Section title={WORDS.topHabits}>
            {first ? (
                <Card kind="accent">
                    <Habit habit={first} first />
                </Card>
            ) : (
                <Text tone="muted">{t('noHabits')}</Text>
            )}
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
