import { range } from 'd3-array';

import { toPictureBox, type Point } from '../pose/geometry';
import { JOINT_NAMES, torsoCentre } from '../pose/skeleton';
import type { Moment, PicturePoint } from '../track/moment';
import type { Fight } from '../tracking/fight';
import { handAt } from './hands/by-role';
import type { Scene } from './scene';
import { isSeen } from './seen';

const UNTRACKED_STEP_SEC = 0.2;

const UNTRACKED: Omit<Moment, 'tSec'> = {
    box: null,
    torso: null,
    stance: null,
    leadSide: null,
    lead: null,
    rear: null,
    lines: null,
    joints: {},
};

const trackedMoments = ({ frames, stances, guards, aspectRatio }: Scene): Moment[] => {
    const onPicture = ({ x, y }: Point): PicturePoint => [x / aspectRatio, y];
    return frames.map(({ tSec, target }, index) => {
        const { stance, leadSide } = stances[index];
        const guard = guards[index];
        const seen = JOINT_NAMES.filter((name) => isSeen(target.joints[name]));
        return {
            tSec,
            box: toPictureBox(target.box, aspectRatio),
            torso: onPicture(torsoCentre(target.joints)),
            stance,
            leadSide,
            lead: handAt({ stances, guards }, index, 'lead')?.guard ?? null,
            rear: handAt({ stances, guards }, index, 'rear')?.guard ?? null,
            lines: guard && { chinY: guard.chinY, downY: guard.downY },
            joints: Object.fromEntries(seen.map((name) => [name, onPicture(target.joints[name])])),
        };
    });
};

export const listMoments = (fight: Fight, scenes: Scene[]): Moment[] =>
    [
        ...scenes.flatMap(trackedMoments),
        ...fight.gaps.flatMap(({ startSec, endSec }) =>
            range(startSec, endSec, UNTRACKED_STEP_SEC).map((tSec) => ({ tSec, ...UNTRACKED })),
        ),
    ].sort((a, b) => a.tSec - b.tSec);
