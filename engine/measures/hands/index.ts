import type { Measure } from '../scene';
import { guardDownSpells, guardTime } from './guard-down';
import { guardHeight } from './guard-height';
import { guardStyle } from './guard-style';
import { otherHand } from './other-hand';
import { punchReturn } from './punch-return';
import { retreatGuard } from './retreat-guard';

export const HANDS_MEASURES: Measure[] = [
    guardHeight,
    guardStyle,
    guardTime,
    guardDownSpells,
    otherHand,
    punchReturn,
    retreatGuard,
];
