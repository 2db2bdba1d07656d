import type { FighterName, Labels } from './labels';
import { scoreCuts, scoreStrikes } from './score-events';
import { scoreSamples } from './score-samples';
import type { Answers, Verdict } from './verdict';

const scoreMainStance = (labels: Labels, name: FighterName, answers: Answers): Verdict[] => {
    const { mainStance, pick } = labels.fighters[name];
    return mainStance === 'orthodox' || mainStance === 'southpaw'
        ? [{ subject: 'main stance', tSec: pick[0], truth: mainStance, said: answers.mainStance }]
        : [];
};

/** Holds the analysis of one fighter against a clip's labels. */
export const scoreAnalysis = (labels: Labels, name: FighterName, answers: Answers): Verdict[] => [
    ...scoreSamples(labels, name, answers),
    ...scoreCuts(labels, answers),
    ...scoreMainStance(labels, name, answers),
    ...scoreStrikes(labels, name, answers),
];
