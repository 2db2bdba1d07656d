import { greatest, max } from 'd3-array';

import { boxOverlap } from '../pose/geometry';
import { seenFighters, type FollowedStep } from './following';
import { CLEAR_PERSON } from './likely-fighters';
import { steadiest, stretchesWhere } from './nearby';
import type { Figure } from './summary';

const SAME_HEAP_OVERLAP = 0.25;
const TOUCHING_OVERLAP = 0.1;
/** How long tangled bodies are taken to lie where they were when no one at all is found. */
const LONGEST_UNSEEN_SEC = 5;
/** In steps of plain evidence, so that a duck or a kick is not the ground. */
const CHANGE_COST = 3;
const SHORTEST_STEPS = 4;
/** The chance that a heap which either fighter went into holds the target. */
const IN_THE_HEAP = 0.85;

/** Whatever is found where the fighters were last seen, and how long ago that was found. */
interface Heap {
    figure: Figure;
    ageSec: number;
}

const followHeap = (steps: readonly FollowedStep[]): (Heap | null)[] => {
    let last: { figure: Figure; tSec: number } | undefined;
    return steps.map((step) => {
        const overlap = ({ box }: Figure) => (last ? boxOverlap(box, last.figure.box) : 0);
        const inPlace = step.figures.filter((figure) => overlap(figure) >= SAME_HEAP_OVERLAP);
        const figure =
            greatest(seenFighters(step), ({ grounded }) => grounded) ?? greatest(inPlace, overlap);
        if (figure) last = { figure, tSec: step.tSec };
        if (last && Math.abs(step.tSec - last.tSec) > LONGEST_UNSEEN_SEC) last = undefined;
        return last ? { figure: last.figure, ageSec: Math.abs(step.tSec - last.tSec) } : null;
    });
};

/** Marks ground time. Tangled bodies are found as one person or none: the target is then in the heap. */
export const markGround = (take: readonly FollowedStep[]): void => {
    const backward = followHeap([...take].reverse()).reverse();
    const heaps = followHeap(take).map((heap, index) =>
        heap && heap.ageSec <= (backward[index]?.ageSec ?? Infinity) ? heap : backward[index],
    );
    const evidence = heaps.map((heap, index) => {
        if (!heap) return -1;
        if (heap.ageSec > 0) return 0;
        const { figures, target, opponent } = take[index];
        // A fighter who lies under the other is seldom recognised, so whoever is there counts.
        const touching = figures.filter(
            ({ box }) => boxOverlap(box, heap.figure.box) > TOUCHING_OVERLAP,
        );
        const bodies = target && opponent ? [heap.figure] : touching;
        return 2 * (max(bodies, ({ grounded }) => grounded) ?? 0) - 1;
    });
    const grounded = steadiest(evidence, () => CHANGE_COST);
    for (const [start, end] of stretchesWhere(grounded, (isDown) => isDown)) {
        const isReal = heaps
            .slice(start, end)
            .some((heap) => (heap?.figure.score ?? 0) >= CLEAR_PERSON);
        if (end - start < SHORTEST_STEPS || !isReal) continue;
        take.slice(start, end).forEach((step, at) => {
            const heap = heaps[start + at];
            if (!heap) return;
            const { box, centre, size } = heap.figure;
            step.contact = 'ground';
            step.target ??= { box, centre, size, person: null, chance: IN_THE_HEAP };
        });
    }
};
