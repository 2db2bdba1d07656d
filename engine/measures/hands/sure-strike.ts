import type { Scene, Strike } from '../scene';
import { isCounted } from '../strikes/strike-type';

/** Below this, which hand struck is a coin toss, and a claim about either hand would be one too. */
const SURE = 0.5;

export const isSureStrike = (strike: Strike, { rules }: Scene): boolean =>
    strike.confidence >= SURE && isCounted(strike, rules);
