import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Scissors from 'lucide-react-native/icons/scissors';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/buttons/button';
import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { TimeChip } from '@/components/report/time-chip';
import { paths } from '@/helpers/paths';
import type { Corrections } from '@/hooks/use-corrections';
import type { Correction } from '~/contract/setup';
import { formatClock } from '~/contract/time';
import { lengthOf, secondsWithin } from '~/engine/spans';
import { formatSpan } from '~/report/labels';

import { useOpenPlayer, useOpenReport } from '../hooks/use-open-report';

interface CorrectionRowsProps {
    corrections: Corrections;
    onLeaveOut(): void;
    onRounds(): void;
}

/** The next replays are offered as these are left out. */
const MOST_OFFERS = 5;

const styles = StyleSheet.create((theme) => ({ offer: { paddingVertical: theme.space(4) } }));

export const CorrectionRows = ({ corrections, onLeaveOut, onRounds }: CorrectionRowsProps) => {
    const { t } = useTranslation('report');
    const { analysis, report } = useOpenReport();
    const { openAt } = useOpenPlayer();
    const { rounds, corrections: made } = corrections.setup;

    const leftOut = made.filter((correction) => correction.kind === 'leave_out');
    const replays = report.slowMotion
        .filter((span) => secondsWithin(leftOut, span) < lengthOf(span) / 2)
        .slice(0, MOST_OFFERS);
    const describe = (correction: Correction) =>
        correction.kind === 'leave_out'
            ? t('corrections.leftOut', { span: formatSpan(correction) })
            : t('corrections.disowned', { time: formatClock(correction.tSec) });

    return (
        <RowGroup>
            {replays.map((span) => (
                <Stack key={span.startSec} gap={2} style={styles.offer}>
                    <Text variant="small">
                        {t('corrections.replay', { span: formatSpan(span) })}
                    </Text>
                    <Row gap={2} wrap>
                        <TimeChip tSec={span.startSec} onPress={() => openAt(span.startSec)} />
                        <Button
                            kind="secondary"
                            size="small"
                            label={t('corrections.leaveReplayOut')}
                            onPress={() => corrections.add({ kind: 'leave_out', ...span })}
                        />
                    </Row>
                </Stack>
            ))}
            <ListRow
                icon={UserSearch}
                label={t('corrections.pickAgain')}
                onPress={() => router.push(paths.pickAgain(analysis.id))}
            />
            <ListRow icon={Scissors} label={t('corrections.leaveOut')} onPress={onLeaveOut} />
            <ListRow
                icon={Bell}
                label={t('corrections.setRounds')}
                value={
                    rounds
                        ? t('corrections.each', { time: formatClock(rounds.roundSec) })
                        : undefined
                }
                onPress={onRounds}
            />
            {made.map((correction, index) => (
                <ListRow
                    key={index}
                    label={describe(correction)}
                    trailing={
                        <Button
                            kind="secondary"
                            size="small"
                            label={t('corrections.undo')}
                            aria-label={t('corrections.undoNamed', { what: describe(correction) })}
                            onPress={() => corrections.undo(correction)}
                        />
                    }
                />
            ))}
        </RowGroup>
    );
};
