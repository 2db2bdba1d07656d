import type { GuardBand, Role } from '~/contract/charts';
import { EVIDENCE_FLOOR } from '~/contract/limits';

import { defineFinding } from '../rule';
import { capitalised, duration, percent } from '../words';
import { carryOf, heightsOf, inBand, seenSecOf, seenShareOf, type HeightRow } from './carry';
import { HAND_BLOCKERS, handName } from './naming';
import { rearDoubt } from './rear-doubt';

const CARRIED: Record<GuardBand, string> = {
    high: 'high',
    chin: 'at chin height',
    chest: 'at chest height',
    low: 'low',
};

const describe = (rows: HeightRow[]): string => {
    const { usual, shares } = carryOf(rows);
    const seconds = `${duration(seenSecOf(inBand(rows, usual)))} of ${duration(seenSecOf(rows))}`;
    return `${shares[usual] < 0.6 ? 'most often ' : ''}${CARRIED[usual]} (${seconds})`;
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
        blockedBy: HAND_BLOCKERS,
        state: (rows, evidence) => {
            const doubt = role === 'rear' && rearDoubt(evidence);
            if (doubt) return doubt;
            const { usual } = carryOf(rows);
            return {
                text: `Carries the ${handName(role, rows)} ${describe(rows)}.${byRange(rows)}`,
                examples: inBand(rows, usual),
                figures: [
                    { value: capitalised(usual), label: 'commonest height' },
                    { value: percent(seenShareOf(rows, evidence)), label: 'of the time in view' },
                ],
                importance: 0.1,
            };
        },
    });
