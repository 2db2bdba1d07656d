import { otherSide } from '../../pose/skeleton';
import { nearestIndex } from '../../spans';
import type { HandReading, Scene, Strike } from '../scene';

export const otherHandAt = ({ frames, guards }: Scene, strike: Strike): HandReading | null =>
    guards[nearestIndex(frames, strike.tSec)]?.[otherSide(strike.side)] ?? null;
