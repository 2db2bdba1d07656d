import type { Phase } from '~/contract/report';
import type { Bout, Setup } from '~/contract/setup';
import type { Span } from '~/contract/time';

import { joinSpans, lengthOf, subtractSpans } from './spans';

export type PlannedPhase = Omit<Phase, 'seenShare'>;

const THIRDS = ['early', 'middle', 'late'] as const;

/** The rounds inside the stretch when the user gave them, and otherwise its thirds. */
export const planPhases = ({ stretch, rounds }: Omit<Bout, 'discipline'>): PlannedPhase[] => {
    if (!rounds) {
        const at = (index: number) => stretch.startSec + (lengthOf(stretch) * index) / 3;
        return THIRDS.map((label, index) => ({
            index,
            label,
            startSec: at(index),
            // Exact at the end, or rounding leaves a sliver of the stretch in no phase.
            endSec: label === 'late' ? stretch.endSec : at(index + 1),
        }));
    }
    const phases: PlannedPhase[] = [];
    const period = rounds.roundSec + rounds.restSec;
    for (
        let bell = rounds.firstBellSec, label = 1;
        bell < stretch.endSec;
        bell += period, label++
    ) {
        const startSec = Math.max(bell, stretch.startSec);
        const endSec = Math.min(bell + rounds.roundSec, stretch.endSec);
        if (endSec > startSec) phases.push({ index: phases.length, label, startSec, endSec });
    }
    return phases;
};

/** What is analysed: the stretch without its rests and the parts that the user left out. */
export const analysedSpans = (setup: Setup): Span[] =>
    subtractSpans(
        joinSpans(planPhases(setup)),
        setup.corrections.filter((correction) => correction.kind === 'leave_out'),
    );
