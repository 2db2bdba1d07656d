import type { LimbKind } from '~/engine/measures/strikes/limbs';
import { NAMING, SPOTTING } from '~/engine/measures/strikes/questions';

import type { Example } from './examples';
import { train, type Plan } from './train';

type Job = 'spotter' | 'namer';

const SEED = 1;

const PLANS: Record<LimbKind, Record<Job, Plan>> = {
    arm: {
        spotter: { questions: SPOTTING, hidden: [24, 12], steps: 450_000, decay: 0.007 },
        namer: { questions: NAMING, hidden: [32, 16], steps: 300_000, decay: 0.01 },
    },
    leg: {
        spotter: { questions: SPOTTING, hidden: [16, 8], steps: 200_000, decay: 0.005 },
        namer: { questions: NAMING, hidden: [16, 12], steps: 100_000, decay: 0.01 },
    },
};

/** A spotter learns from every candidate of its kind of limb, and a namer from the true strikes. */
export const fit = (examples: Example[], kind: LimbKind, job: Job) =>
    train(
        examples.filter(
            (example) =>
                example.kind === kind && (job === 'spotter' || example.answers.thrown === 'yes'),
        ),
        PLANS[kind][job],
        SEED,
    );
