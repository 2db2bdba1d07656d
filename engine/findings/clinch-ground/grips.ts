import { defineFinding } from '../rule';
import { IN_CONTACT } from './windows';

const unreadable = (name: string, title: string, onTheGround: boolean) =>
    defineFinding({
        ...IN_CONTACT,
        name,
        title,
        focus: 'both_hands',
        applies: ({ rules }) => rules.ground === onTheGround,
        state: () => ({ reason: `${title} cannot be read from body positions, on any video.` }),
    });

// Stated so that nobody takes their absence from the report for a zero.
export const grips = unreadable('grips', 'Grips', false);
export const gripsAndSubmissions = unreadable('grips_submissions', 'Grips and submissions', true);
