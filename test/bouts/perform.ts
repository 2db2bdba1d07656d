import { spanAt } from '~/engine/spans';

import { answersFor } from './answers';
import { crossFeet, moveFeet } from './figure/footwork';
import { listGrapples, otherFigure, takeHold } from './figure/grapples';
import { withLead } from './figure/pose';
import { restingPose } from './figure/postures';
import { buildBody } from './figure/rig';
import { isUnderWay, throwStrike } from './figure/strikes';
import { walkThrough } from './figure/travel';
import type { Body, BodyPoint, Motion, Who } from './motion';
import { isCrossFeet, type BoutScript } from './script';
import { along, cross, dot, subtract, unit, UP, type Axes, type Vector } from './vector';

const BEAT_SEC = { target: 0, opponent: 3.3 };

/** Acts a script out. */
export const perform = (script: BoutScript): Motion<Body> => {
    const placeOf = walkThrough(script);
    const grapples = listGrapples(script);

    const animate = (who: Who) => {
        const { postures, strikes } = answersFor(script, who);
        const crossings = (script[who] ?? []).filter(isCrossFeet);
        return (tSec: number): Body => {
            const place = placeOf(who, tSec);
            const forward = unit(subtract(placeOf(otherFigure(who), tSec), place));
            const axes: Axes = [forward, UP, cross(forward, UP)];
            const placeAt = (atSec: number): Vector => {
                const offset = subtract(placeOf(who, atSec), place);
                return [dot(offset, axes[0]), 0, dot(offset, axes[2])];
            };

            let pose = restingPose(postures, tSec);
            for (const crossing of crossings) pose = crossFeet(pose, crossing, tSec);
            pose = takeHold(pose, grapples, who, tSec);
            pose = moveFeet(pose, { postures, placeAt, beatSec: BEAT_SEC[who] }, tSec);
            for (const strike of strikes.filter((each) => isUnderWay(each, tSec))) {
                pose = withLead(
                    strike.leadSide,
                    throwStrike(withLead(strike.leadSide, pose), strike, tSec),
                );
            }

            const body = buildBody(pose);
            for (const name of Object.keys(body) as BodyPoint[])
                body[name] = along(place, axes, body[name]);
            return body;
        };
    };

    const [target, opponent] = [animate('target'), animate('opponent')];
    return {
        durationSec: script.durationSec,
        at: (tSec) => ({
            target: target(tSec),
            opponent: opponent(tSec),
            contact: spanAt(grapples, tSec)?.contact ?? 'apart',
        }),
    };
};
