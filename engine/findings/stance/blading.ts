import { bladingKind } from '../../measures/stance/blading';
import { classify, postureFinding } from './posture';

/** Of the shoulders' width. */
const ANGLED = [0.32, 0.8] as const;

export const blading = postureFinding({
    name: 'blading',
    title: 'Bladed or square',
    rows: (evidence) =>
        classify(evidence.rows(bladingKind), ['square', 'angled', 'bladed'] as const, ANGLED),
    classes: {
        square: {
            label: 'Square-on',
            habit: 'Faces the other fighter with the shoulders square',
            importance: 0.3,
            idea: 'Attack straight down the middle.',
        },
        angled: {
            label: 'Angled',
            habit: 'Is neither clearly bladed nor square-on',
            importance: 0,
        },
        bladed: {
            label: 'Bladed',
            habit: 'Stands bladed, with the lead shoulder pointing forward',
            importance: 0.3,
        },
    },
});
