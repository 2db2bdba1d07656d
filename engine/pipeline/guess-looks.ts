import { greatest, mean, pairs } from 'd3-array';

import { boxArea, clamp, distance, isUpright } from '../pose/geometry';
import { torsoLength, type JointName } from '../pose/skeleton';
import type { ScanChunk, ScanFrame } from '../tracking/scan';

/** What the second pass's models take on the steps alone, and how much more when every frame is dense. */
const LOOKS = { steps: 1.15, dense: 2.45 };
export const USUAL_LOOKS = 2.2;

/** On an upright picture the first pass often uses a smaller model, and takes this share of the time. */
const UPRIGHT_SHARE = 0.85;

/** The share of dense frames rises with how far these joints move in a step, in torso lengths. */
const LIVELY: JointName[] = ['nose', 'leftElbow', 'rightElbow', 'leftWrist', 'rightWrist'];
const DENSE = { fromTorsos: 0.15, perTorso: 2.5, most: 0.8 };

/** Until it is known who is who, the most prominent person stands in for the target. */
const guessOnStep = (before: ScanFrame, { people }: ScanFrame): number => {
    const now = greatest(people, ({ score, box }) => score * boxArea(box));
    if (!now) return 0;
    const then = before.people.find(({ trackId }) => trackId === now.trackId);
    const moved = then && mean(LIVELY, (name) => distance(now.joints[name], then.joints[name]));
    const torsos = (moved ?? Infinity) / torsoLength(now.joints);
    const share = clamp((torsos - DENSE.fromTorsos) * DENSE.perTorso, 0, DENSE.most);
    return LOOKS.steps + LOOKS.dense * share;
};

/** How many times as long the models will take over a chunk in the second pass as in the first. */
export const guessLooks = ({ frames, content }: ScanChunk): number =>
    (mean(pairs(frames, guessOnStep)) ?? 0) / (isUpright(content) ? UPRIGHT_SHARE : 1);
