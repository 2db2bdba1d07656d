import path from 'node:path';

import type { Discipline } from '~/contract/disciplines';

import { makeLens, type Camera } from '../camera/lens';
import type { Who } from '../motion';
import { perform } from '../perform';
import type { BoutScript } from '../script';
import { mix } from '../vector';

/** A script that is also a committed video. After a change, run `npm run render:bouts`. */
export interface Clip {
    name: string;
    path: string;
    discipline: Discipline;
    camera: Pick<Camera, 'yawDegrees' | 'elevationDegrees'>;
    script: BoutScript;
}

export const RINGSIDE: Clip['camera'] = { yawDegrees: 0, elevationDegrees: 10 };

export const fromRoot = (file: string): string => path.join(__dirname, '../../..', file);

/** A tap on a figure's chest: seconds, then fractions of the picture. */
export const tapOn = ({ script, camera }: Clip, who: Who = 'target', tSec = 1) => {
    const lens = makeLens(camera);
    const body = perform(script).at(tSec)[who];
    const { x, y } = lens.project(mix(body.leftShoulder, body.rightHip, 0.4), tSec);
    return { tSec, x: x / lens.aspectRatio, y };
};
