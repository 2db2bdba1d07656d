import { stanceLengthKind } from '../../measures/stance/length';
import type { Evidence } from '../evidence';
import { classify, postureFinding } from './posture';

/** In torso lengths. */
const MEDIUM = [0.75, 1.4] as const;

export const lengthRows = (evidence: Evidence) =>
    classify(evidence.rows(stanceLengthKind), ['short', 'medium', 'long'] as const, MEDIUM);

export const stanceLength = postureFinding({
    name: 'length',
    title: 'Stance length',
    rows: lengthRows,
    classes: {
        short: {
            label: 'Short',
            habit: 'Stands short, with the feet close front to back',
            importance: 0.3,
        },
        medium: {
            label: 'Medium',
            habit: 'Stands with the feet an ordinary step apart',
            importance: 0,
        },
        long: { label: 'Long', habit: 'Stands long, with the feet far apart', importance: 0.35 },
    },
});
