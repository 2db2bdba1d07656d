import { isDown } from '../../measures/hands/height-scale';
import type { Evidence } from '../evidence';
import type { Withheld } from '../obstacles';
import type { Observation } from '../rule';
import { seenSecOf } from '../time-account';
import { heightsOf } from './carry';

/** With doubtful readings for more of the time than this, no share can be told. */
const MOST_DOUBT = 0.2;

export const isSure = ({ confidence }: Pick<Observation, 'confidence'>): boolean =>
    confidence >= 0.7;

/** Withholds what rests on the rear hand when it often seemed low without being in plain view. */
export const rearDoubt = (evidence: Evidence): Withheld | null => {
    const rows = heightsOf(evidence, 'rear');
    const doubtful = rows.filter((row) => isDown(row.value) && !isSure(row));
    if (seenSecOf(doubtful) <= MOST_DOUBT * seenSecOf(rows)) return null;
    return {
        reason: 'The rear hand often seemed low, but too unclearly to tell it from a glove tucked under the chin.',
        advice: 'Use a sharper or closer video, filmed from the side that the fighter’s chest faces.',
    };
};
