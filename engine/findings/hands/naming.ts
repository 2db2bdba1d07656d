import type { Role, Side } from '~/contract/charts';

type Sided = readonly { detail: { side: Side } }[];

/** `null` when a stance switch gave the role to each hand in turn. */
export const sideOf = (rows: Sided): Side | null => {
    const sides = new Set(rows.map(({ detail }) => detail.side));
    return sides.size === 1 ? [...sides][0] : null;
};

const EITHER_SIDE = {
    lead: 'lead hand (left when orthodox, right when southpaw)',
    rear: 'rear hand (right when orthodox, left when southpaw)',
};

/** "right (rear) hand". */
export const handName = (role: Role, rows: Sided): string => {
    const side = sideOf(rows);
    return side ? `${side} (${role}) hand` : EITHER_SIDE[role];
};

/** The punch that arrives where this hand should have been. */
export const punchOver = (rows: Sided): string => {
    const side = sideOf(rows);
    return side ? { right: 'left hook', left: 'right hand' }[side] : 'hook to that side';
};
