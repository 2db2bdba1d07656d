import type { StrikeType } from '~/contract/disciplines';

import type { RowOf } from '../../measures/kind';
import { strikeKind } from '../../measures/strikes/kinds';
import { atTrueSpeed, type Evidence } from '../evidence';
import { counted } from '../words';

export type StrikeRow = RowOf<typeof strikeKind>;

/** The discipline's rules are applied again here, as the server takes no device's word for them. */
export const countedStrikes = ({ rows, rules }: Evidence): StrikeRow[] =>
    rows(strikeKind).filter(({ value }) => rules.strikes.includes(value));

export const liveStrikes = (evidence: Evidence): StrikeRow[] =>
    atTrueSpeed(countedStrikes(evidence), evidence);

/** What a coach of the discipline calls them all. */
export const strikesWord = ({ rules }: Evidence): string =>
    rules.strikes.includes('kick') ? 'strikes' : 'punches';

/** "1 jab", "3 crosses", "2 of unclear type". */
export const countedType = (count: number, type: StrikeType): string =>
    type === 'other'
        ? `${count} of unclear type`
        : counted(count, type, type === 'cross' ? 'crosses' : undefined);
