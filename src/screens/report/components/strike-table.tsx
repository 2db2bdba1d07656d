import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/primitives/text';
import { useSize } from '@/hooks/use-size';
import { percent } from '~/contract/percent';
import { formatPace, PUNCH_WORDS, type PunchTable } from '~/report/punch-table';

import { TitledCard } from './titled-card';

interface TableRowProps {
    label: string;
    /** `null` was not seen. */
    cells: (string | number | null)[];
    kind?: keyof typeof KINDS;
}

const KINDS = {
    head: { variant: 'caption', tone: 'muted' },
    count: { variant: 'small', tone: 'text' },
    total: { variant: 'label', tone: 'text' },
    aside: { variant: 'caption', tone: 'muted' },
} as const;

/** Five rounds and their total fit the narrowest phone. */
const CELL_WIDTH = 35;

const styles = StyleSheet.create((theme, rt) => ({
    table: { flexGrow: 1 },
    row: (ruled: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: theme.space(2),
        borderTopWidth: ruled ? 1 : 0,
        borderTopColor: theme.colors.raised,
    }),
    label: { width: theme.space(19) * rt.fontScale },
    cell: { width: CELL_WIDTH * rt.fontScale, flexGrow: 1, textAlign: 'right' },
}));

const TableRow = ({ label, cells, kind = 'count' }: TableRowProps) => {
    const { variant, tone } = KINDS[kind];
    const head = kind === 'head';
    return (
        <View role="row" style={styles.row(!head)}>
            <Text
                role={head ? 'cell' : 'rowheader'}
                variant={variant}
                tone={tone}
                style={styles.label}
            >
                {label}
            </Text>
            {cells.map((cell, index) => (
                <Text
                    key={index}
                    role={head ? 'columnheader' : 'cell'}
                    variant={variant}
                    tone={cell ? tone : 'muted'}
                    tabular={variant !== 'caption'}
                    style={styles.cell}
                >
                    {cell ?? PUNCH_WORDS.unseen}
                </Text>
            ))}
        </View>
    );
};

export const StrikeTable = ({ table: { columns, rows, total } }: { table: PunchTable }) => {
    const { estimate, unseenKey } = PUNCH_WORDS;
    const totals = columns.map((column) => column.total);
    const { t } = useTranslation('report');
    const [room, onRoomLayout] = useSize();
    const [needed, onTableLayout] = useSize();
    const footnotes = [
        needed.width > room.width + 1 && t('moreRounds'),
        estimate,
        totals.includes(null) && unseenKey,
    ];
    return (
        <TitledCard title={PUNCH_WORDS.table} footnote={footnotes.filter(Boolean).join(' ')}>
            <ScrollView
                onLayout={onRoomLayout}
                horizontal
                tabIndex={0}
                contentContainerStyle={{ flexGrow: 1 }}
            >
                <View
                    role="table"
                    aria-label={PUNCH_WORDS.table}
                    style={styles.table}
                    onLayout={onTableLayout}
                >
                    <TableRow
                        kind="head"
                        label=""
                        cells={[...columns.map(({ shortLabel }) => shortLabel), PUNCH_WORDS.total]}
                    />
                    {rows.map((row) => (
                        <TableRow
                            key={row.label}
                            label={row.label}
                            cells={[...row.counts, row.total]}
                        />
                    ))}
                    <TableRow kind="total" label={PUNCH_WORDS.all} cells={[...totals, total]} />
                    <TableRow
                        kind="aside"
                        label={PUNCH_WORDS.perMinute}
                        cells={[
                            ...columns.map(({ perMinute }) => perMinute && formatPace(perMinute)),
                            '',
                        ]}
                    />
                    <TableRow
                        kind="aside"
                        label={PUNCH_WORDS.seen}
                        cells={[...columns.map(({ seenShare }) => percent(seenShare)), '']}
                    />
                </View>
            </ScrollView>
        </TitledCard>
    );
};
