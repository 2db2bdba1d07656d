import { group } from 'd3-array';

import { DISCIPLINES, type DisciplineRules } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';
import type { Phase } from '~/contract/report';
import type { Bout } from '~/contract/setup';
import type { Span } from '~/contract/time';

import { damageKind } from '../measures/damage';
import type { Kind, Row } from '../measures/kind';
import { cutKind, slowMotionKind, viewKind } from '../measures/view/kinds';
import { planPhases } from '../phases';
import { clamp } from '../pose/geometry';
import { joinSpans, lengthOf, secondsWithin, spanAt } from '../spans';
import { sumTime, type TimeAccount } from './time-account';

/** All that a finding may draw on. */
export interface Evidence extends Bout, TimeAccount {
    rules: DisciplineRules;
    phases: Phase[];
    cuts: number[];
    brokeAtSec: number | undefined;
    /** Likely replays. */
    slowMotion: Span[];
    /** In order of time. The list is shared: do not change it. */
    rows<Value, Facts>(kind: Kind<Value, Facts>): Row<Value, Facts>[];
}

const indexRows = (measurements: readonly Measurement[]): Evidence['rows'] => {
    const byKind = group(measurements, ({ kind }) => kind);
    const read = new Map<string, Row<unknown>[]>();
    return <Value, Facts>(kind: Kind<Value, Facts>) => {
        if (!read.has(kind.name)) {
            const rows = (byKind.get(kind.name) ?? []).flatMap((sent) => kind.read(sent) ?? []);
            read.set(
                kind.name,
                rows.sort((a, b) => a.tSec - b.tSec),
            );
        }
        return read.get(kind.name) as Row<Value, Facts>[];
    };
};

export const gatherEvidence = (measurements: readonly Measurement[], bout: Bout): Evidence => {
    const rows = indexRows(measurements);
    const time = sumTime(rows(viewKind));
    const brokeAtSec = rows(damageKind).at(0)?.tSec;
    const { startSec, endSec } = bout.stretch;
    const stretch = { startSec, endSec: clamp(brokeAtSec ?? endSec, startSec, endSec) };
    return {
        ...bout,
        stretch,
        brokeAtSec,
        ...time,
        rows,
        rules: DISCIPLINES[bout.discipline],
        phases: planPhases({ ...bout, stretch }).map((phase) => ({
            ...phase,
            seenShare: clamp(secondsWithin(time.tracked, phase) / lengthOf(phase) || 0),
        })),
        cuts: rows(cutKind).map(({ tSec }) => tSec),
        slowMotion: joinSpans(
            rows(slowMotionKind).map(({ tSec, endSec }) => ({ startSec: tSec, endSec })),
        ),
    };
};

/** A phase seen for under half its length supports no trend. */
export const wellSeenPhases = ({ phases }: Evidence): Phase[] =>
    phases.filter(({ seenShare }) => seenShare >= 0.5);

/** Slow motion gives no pace or timing. */
export const atTrueSpeed = <Timed extends { tSec: number }>(
    rows: readonly Timed[],
    { slowMotion }: Evidence,
): Timed[] => rows.filter(({ tSec }) => !spanAt(slowMotion, tSec));
