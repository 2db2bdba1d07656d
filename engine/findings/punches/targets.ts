import type { Chart } from '~/contract/charts';

import { aimSchema } from '../../measures/strikes/kinds';
import type { Evidence } from '../evidence';
import { isUsual } from '../habit';
import { HIDES_STRIKES } from '../needs';
import { defineFinding } from '../rule';
import { capitalised, listed } from '../words';
import { countedStrikes, strikesWord, type StrikeRow } from './strikes';

const BODY_SHOTS_MISSED = 'Body shots are often missed, so expect more of them.';

const legalAims = ({ rules }: Evidence) =>
    aimSchema.options.filter((aim) => aim !== 'legs' || rules.strikes.includes('kick'));

const aimedStrikes = (evidence: Evidence): StrikeRow[] => {
    const aims = legalAims(evidence);
    return countedStrikes(evidence).filter(({ detail }) => detail.aim && aims.includes(detail.aim));
};

const byAim = (strikes: StrikeRow[], evidence: Evidence) =>
    legalAims(evidence).map((aim) => ({
        aim,
        aimed: strikes.filter(({ detail }) => detail.aim === aim),
    }));

export const targets = defineFinding({
    name: 'targets',
    title: 'Attack targets',
    focus: 'fighter',
    needs: 'strikes with a clear aim',
    blockedBy: HIDES_STRIKES,
    chances: aimedStrikes,
    state: (strikes, evidence) => {
        const [most, ...rest] = byAim(strikes, evidence)
            .filter(({ aimed }) => aimed.length > 0)
            .sort((a, b) => b.aimed.length - a.aimed.length);
        const usual = isUsual(most.aimed.length, strikes.length);
        const parts = [
            `${rest.length === 0 ? 'all' : most.aimed.length} were aimed at the ${most.aim}`,
            ...rest.map(({ aim, aimed }) => `${aimed.length} at the ${aim}`),
        ];
        const habit = usual && rest.length > 0 ? `Usually goes for the ${most.aim}. ` : '';
        return {
            text: `${habit}Of ${strikes.length} ${strikesWord(evidence)} with a clear aim, ${listed(parts)}.${most.aim === 'body' ? '' : ` ${BODY_SHOTS_MISSED}`}`,
            examples: most.aimed,
            // Nearly everyone aims mostly at the head, so only another target is news.
            importance: usual && most.aim !== 'head' ? 0.55 : 0,
        };
    },
});

export const targetsChart = (evidence: Evidence): Chart => {
    const strikes = aimedStrikes(evidence);
    return {
        kind: 'shares',
        title: 'Aimed at',
        restsOn: [targets.name],
        rows: byAim(strikes, evidence).map(({ aim, aimed }) => ({
            label: capitalised(aim),
            share: aimed.length / strikes.length,
            figure: `${aimed.length} of ${strikes.length}`,
        })),
    };
};
