import type { Reliability } from '~/contract/report';

import { capitalised, counted, listed } from './words';

export type Level = Exclude<Reliability, 'not_assessed'>;

const HIGH = { confidence: 0.75, coverage: 0.7, cutsUnder: 3 };
const MEDIUM = { confidence: 0.5, cutsUpTo: 5 };

export interface Support {
    /** The mean chance that a reading behind the claim is right. */
    confidence: number;
    coverage: number;
    cuts: number;
}

// Rounded down, so that a figure under a threshold never prints as the threshold.
const floorPercent = (share: number) => `${Math.floor(share * 100 + 1e-6)}%`;

const levelOf = ({ confidence, coverage, cuts }: Support): Level => {
    if (confidence < MEDIUM.confidence || cuts > MEDIUM.cutsUpTo) return 'low';
    const high = confidence >= HIGH.confidence && coverage >= HIGH.coverage;
    return high && cuts < HIGH.cutsUnder ? 'high' : 'medium';
};

const weaknesses = ({ confidence, coverage, cuts }: Support): string[] =>
    [
        cuts >= HIGH.cutsUnder && `the fighter had to be found again after ${cuts} cuts`,
        confidence < HIGH.confidence &&
            `the readings were ${confidence < MEDIUM.confidence ? 'unclear' : 'only fairly clear'}`,
        coverage < HIGH.coverage && `tracking covered only ${floorPercent(coverage)} of the fight`,
    ].filter((weakness) => weakness !== false);

const strengths = ({ coverage, cuts }: Support): string[] => [
    'clear readings',
    `tracked for ${floorPercent(coverage)} of the fight`,
    cuts === 0 ? 'no cuts' : counted(cuts, 'cut'),
];

export const rateReliability = (
    support: Support,
): { reliability: Level; reliabilityReason: string } => {
    const reliability = levelOf(support);
    const reason =
        reliability === 'high' ? strengths(support).join(', ') : listed(weaknesses(support));
    return { reliability, reliabilityReason: `${capitalised(reason)}.` };
};
