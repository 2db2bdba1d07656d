import { group, sum } from 'd3-array';

import { strikeTypeSchema } from '~/contract/disciplines';
import type { PunchStat, Report } from '~/contract/report';

import { phaseLabel, STRIKE_LABELS } from './labels';

/** `total` and `perMinute` are `null` for a phase that was not seen. */
export interface PhaseColumn {
    label: string;
    /** For a phone's narrow columns. */
    shortLabel: string;
    startSec: number;
    seenShare: number;
    /** Seen for under half its length, so its pace reads too low. */
    barelySeen: boolean;
    total: number | null;
    perMinute: number | null;
}

export interface PunchTable {
    columns: PhaseColumn[];
    /** One for each counted type, with a count for each column. */
    rows: { label: string; counts: (number | null)[]; total: number }[];
    total: number;
}

export const PUNCH_WORDS = {
    table: 'Strikes by type',
    pace: 'Strikes a minute',
    all: 'All',
    total: 'Total',
    perMinute: 'Per minute',
    seen: 'Seen',
    unseen: '–',
    estimate: 'Counts are estimates of strikes thrown. “Other” is a punch of unclear type.',
    barelySeenKey:
        'A grey bar was seen for under half its length, so the real pace was probably higher.',
    unseenKey: 'A dash means that the phase was not seen.',
} as const;

const countOf = ({ count }: PunchStat) => count;

export const formatPace = (perMinute: number): string =>
    String(Number(perMinute.toFixed(perMinute < 10 ? 1 : 0)));

/** `null` when no strikes were counted at all, because the tab was not assessed. */
export const punchTable = ({
    phases,
    punchStats,
}: Pick<Report, 'phases' | 'punchStats'>): PunchTable | null => {
    if (punchStats.length === 0) return null;
    const byPhase = group(punchStats, ({ phaseIndex }) => phaseIndex);
    const byType = group(punchStats, ({ type }) => type);
    return {
        columns: phases.map((phase) => {
            const stats = byPhase.get(phase.index);
            return {
                label: phaseLabel(phase),
                shortLabel: typeof phase.label === 'number' ? `R${phase.label}` : phaseLabel(phase),
                startSec: phase.startSec,
                seenShare: phase.seenShare,
                barelySeen: stats !== undefined && phase.seenShare < 0.5,
                total: stats ? sum(stats, countOf) : null,
                perMinute: stats ? sum(stats, ({ perMinute }) => perMinute) : null,
            };
        }),
        rows: strikeTypeSchema.options.flatMap((type) => {
            const stats = byType.get(type);
            if (!stats) return [];
            const counts = new Map(stats.map(({ phaseIndex, count }) => [phaseIndex, count]));
            return {
                label: STRIKE_LABELS[type],
                counts: phases.map(({ index }) => counts.get(index) ?? null),
                total: sum(stats, countOf),
            };
        }),
        total: sum(punchStats, countOf),
    };
};
