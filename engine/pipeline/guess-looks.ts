import { max, mean, pairs, sort, sum } from 'd3-array';

import { boxArea, clamp, distance, isUpright, type Box } from '../pose/geometry';
import type { JointName } from '../pose/skeleton';
import { describeBody, isGrounded, sizeOf } from '../tracking/body';
import { SURE_PERSON } from '../tracking/likely-fighters';
import type { Person, ScanChunk, ScanFrame } from '../tracking/scan';

/** What the second pass will ask of the models over a chunk. */
interface LooksGuess {
    /** The share of the steps with a standing target. */
    share: number;
    /** How many times as long they will take over such a step as in the first pass. */
    looks: number;
}

/** The chance that a step has the target, by how many people it plainly shows. */
const TARGET_CHANCE = [0.5, 0.8, 0.95];

/** What the models take on the steps alone, and how much more when every frame is dense. */
const LOOKS = { steps: 1, dense: 2.5 };
export const USUAL_LOOKS = 2.5;

/** On an upright picture the first pass uses a smaller model, and takes this share of the time. */
const UPRIGHT_SHARE = 0.67;

/** The share of dense frames rises with how far these joints move in a step, in torso lengths. */
const LIVELY: JointName[] = ['nose', 'leftElbow', 'rightElbow', 'leftWrist', 'rightWrist'];
const DENSE = { fromTorsos: 0.08, perTorso: 1.75, most: 0.9 };

const moveOf = (now: Person, before: ScanFrame): number => {
    const then = before.people.find(({ trackId }) => trackId === now.trackId);
    if (!then) return Infinity;
    const moved = sum(LIVELY, (name) => distance(now.joints[name], then.joints[name]));
    return moved / LIVELY.length / sizeOf(now);
};

/** Until it is known who is who, the two most prominent people stand in for the fighters. */
const guessOnStep = (before: ScanFrame, { people }: ScanFrame, content: Box): LooksGuess | null => {
    const pair = sort(people, ({ score, box }) => -score * boxArea(box)).slice(0, 2);
    if (pair.length === 0 || isGrounded(describeBody(pair[0], content))) return null;
    const torsos = max(pair, (person) => moveOf(person, before)) ?? 0;
    const dense = clamp((torsos - DENSE.fromTorsos) * DENSE.perTorso, 0, DENSE.most);
    const plain = people.filter(({ score }) => score >= SURE_PERSON).length;
    return { share: TARGET_CHANCE[plain] ?? 1, looks: LOOKS.steps + LOOKS.dense * dense };
};

export const guessLooks = ({ frames, content }: ScanChunk): LooksGuess => {
    const steps = pairs(frames, (before, frame) => guessOnStep(before, frame, content));
    const looks = mean(steps, (step) => step?.looks) ?? USUAL_LOOKS;
    return {
        share: mean(steps, (step) => step?.share ?? 0) ?? 0,
        looks: looks / (isUpright(content) ? UPRIGHT_SHARE : 1),
    };
};
