import type { View } from '~/contract/report';

import { moveKind } from '../../measures/movement/kinds';
import type { Evidence } from '../evidence';

/** The views in which travel over the floor cannot be read. */
export const HIDES_TRAVEL: readonly View[] = ['feet_out', 'bad_angle', 'clinch_ground'];

export const sidewaysMoves = ({ rows }: Evidence) =>
    rows(moveKind).filter(({ value }) => value === 'left' || value === 'right');

export const hasStrikes = ({ rules }: Evidence): boolean => rules.strikes.length > 0;
