import { pairs } from 'd3-array';

import type { Span } from '~/contract/time';

import { between, lengthOf } from '../../spans';
import type { Gap, Shot } from '../fight';
import type { SettledStep } from '../following';
import { STEP_SEC } from '../scan';

/** Anything shorter is rounding. */
const SLIVER_SEC = 1e-6;

const explain = ({ startSec, endSec }: Span, steps: readonly SettledStep[]): Gap[] => {
    const gaps: Gap[] = [];
    const from = (tSec: number, cause: Gap['cause']) => {
        const last = gaps.at(-1);
        if (cause === last?.cause) return;
        if (last) last.endSec = tSec;
        gaps.push({ startSec: last ? tSec : startSec, endSec, cause });
    };
    const inside = between(steps, startSec - SLIVER_SEC, endSec - SLIVER_SEC);
    inside.forEach(({ tSec, cause }) => from(tSec, cause));
    // Time with no steps was never decoded, as past the damage in a file.
    const scannedToSec = inside.at(-1)?.endSec ?? startSec;
    if (endSec - scannedToSec > 2 * STEP_SEC) from(scannedToSec, 'left_out');
    // Between a cut and the first step after it, nobody has been recognised yet.
    if (gaps.length === 0) from(startSec, 'identity_doubtful');
    return gaps;
};

/** The time of a shot that no frame stands for, with its causes. */
export const gapsOf = (shot: Shot, steps: readonly SettledStep[]): Gap[] =>
    pairs([{ tSec: shot.startSec, spanSec: 0 }, ...shot.frames, { tSec: shot.endSec, spanSec: 0 }])
        .map(([before, after]) => ({ startSec: before.tSec + before.spanSec, endSec: after.tSec }))
        .filter((span) => lengthOf(span) > SLIVER_SEC)
        .flatMap((span) => explain(span, steps));
