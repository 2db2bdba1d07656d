import type { GuardBand, Role } from '~/contract/charts';
import { EVIDENCE_FLOOR } from '~/contract/limits';

import { isMost } from '../habit';
import { HIDES_HANDS } from '../needs';
import { defineFinding } from '../rule';
import { capitalised, percent } from '../words';
import { carryOf, heightsOf, inBand, seenShareOf, type HeightRow } from './carry';
import { handName } from './naming';
import { rearDoubt } from './rear-doubt';

const CARRIED: Record<GuardBand, string> = {
    high: 'high',
    chin: 'at chin height',
    chest: 'at chest height',
    low: 'low',
};

const describe = (rows: HeightRow[]): string => {
    const { usual } = carryOf(rows);
    const count = inBand(rows, usual).length;
    return `${isMost(count, rows.length) ? '' : 'most often '}${CARRIED[usual]} (${count} of ${rows.length} moments checked)`;
};

const byRange = (rows: HeightRow[]): string => {
    const [near, far] = [true, false].map((wanted) =>
        rows.filter(({ detail }) => detail.inRange === wanted),
    );
    if (Math.min(near.length, far.length) < EVIDENCE_FLOOR.events) return '';
    if (carryOf(near).usual === carryOf(far).usual) return ' It is the same in and out of range.';
    return ` In range it is ${describe(near)}; out of range, ${describe(far)}.`;
};

export const guardHeight = (role: Role) =>
    defineFinding({
        name: `${role}-height`,
        title: `${capitalised(role)} hand height`,
        focus: `${role}_hand`,
        chances: (evidence) => heightsOf(evidence, role),
        needs: `moments with the ${role} hand in view`,
        blockedBy: HIDES_HANDS,
        state: (rows, evidence) => {
            const doubt = role === 'rear' && rearDoubt(evidence);
            if (doubt) return doubt;
            const { usual } = carryOf(rows);
            return {
                text: `Carries the ${handName(role, rows)} ${describe(rows)}.${byRange(rows)}`,
                examples: inBand(rows, usual),
                figures: [
                    { value: capitalised(usual), label: 'commonest height' },
                    {
                        value: percent(seenShareOf(rows, evidence)),
                        label: 'of the fight showed this hand',
                    },
                ],
                // A low hand is already told by the time that it is down.
                importance: 0,
            };
        },
    });
