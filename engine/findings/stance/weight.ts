import { weightKind, type WeightOccasion } from '../../measures/stance/weight';
import type { Evidence } from '../evidence';
import { hasStrikes } from '../needs';
import type { FindingRule } from '../rule';
import { classify, postureFinding } from './posture';

/** From the rear ankle (0) to the lead ankle (1). */
const CENTRED = [0.42, 0.58] as const;

// Leaning in to punch and away to retreat is ordinary, so only the opposite matters.
const OCCASIONS = {
    rest: { when: 'at rest', outOf: 'moments checked', needs: 'moments', front: 0.5, back: 0.5 },
    attack: {
        when: 'when punching',
        outOf: 'punches seen side on',
        needs: 'punches',
        front: 0,
        back: 0.35,
    },
    retreat: {
        when: 'when retreating',
        outOf: 'retreats seen side on',
        needs: 'retreats',
        front: 0.3,
        back: 0,
    },
};

export const weightRows = (evidence: Evidence, during: WeightOccasion) =>
    classify(
        evidence.rows(weightKind).filter(({ detail }) => detail.during === during),
        ['back', 'centred', 'front'] as const,
        CENTRED,
    );

export const weight = (during: WeightOccasion): FindingRule => {
    const { when, outOf, needs, front, back } = OCCASIONS[during];
    return {
        applies: (evidence) => during !== 'attack' || hasStrikes(evidence),
        ...postureFinding({
            name: `weight-${during}`,
            title: `Weight ${when}`,
            needs: `side-on ${needs} with both feet in view`,
            outOf,
            rows: (evidence) => weightRows(evidence, during),
            classes: {
                front: {
                    label: 'Front foot',
                    habit: `Sits over the front foot ${when}`,
                    importance: front,
                },
                centred: {
                    label: 'Centred',
                    habit: `Stays centred between the feet ${when}`,
                    importance: 0,
                },
                back: {
                    label: 'Back foot',
                    habit: `Sits over the back foot ${when}`,
                    importance: back,
                },
            },
        }),
    };
};
