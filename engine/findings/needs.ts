import type { View } from '~/contract/report';

import { moveKind } from '../measures/movement/moves';
import type { Evidence } from './evidence';

/** The views in which the feet's places on the floor cannot be read. */
export const HIDES_FEET: readonly View[] = ['feet_out', 'bad_angle', 'clinch_ground'];

export const HIDES_HANDS: readonly View[] = ['hands_hidden', 'clinch_ground'];

export const HIDES_STRIKES: readonly View[] = ['hands_hidden', 'bad_angle', 'clinch_ground'];

export const sidewaysMoves = ({ rows }: Evidence) =>
    rows(moveKind).filter(({ value }) => value === 'left' || value === 'right');

export const hasStrikes = ({ rules }: Evidence): boolean => rules.strikes.length > 0;
