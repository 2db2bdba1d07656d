import { opposite } from '~/test/bouts/camera/see';
import type { Body, Motion } from '~/test/bouts/motion';
import { perform } from '~/test/bouts/perform';
import { add, dot, subtract, type Vector } from '~/test/bouts/vector';

import { axesFacing, hipsOf, mapBody, onFloor } from './body';
import type { Take } from './take';

interface Staging {
    /** Hip to hip, or `null` for no opponent. */
    gapMetres?: number | null;
    /** Makes a southpaw of an orthodox fighter. */
    mirrored?: boolean;
    /** How long the last pose is held. */
    holdSec?: number;
}

/** The body standing over the origin and facing along x. */
const centred = (body: Body, facing: Vector): Body => {
    const [forward, , right] = axesFacing(facing);
    const origin = onFloor(hipsOf(body));
    return mapBody(body, (place) => {
        const offset = subtract(place, origin);
        return [dot(offset, forward), offset[1], dot(offset, right)];
    });
};

/** The mirror image of a body that faces along x. */
const mirror = (body: Body): Body =>
    mapBody(body, (_, name) => {
        const [x, y, z] = body[opposite(name)];
        return [x, y, -z];
    });

/** Keeps a take in the middle of the floor, facing a scripted opponent, ready for `filmMotion`. */
export const stage = (
    take: Take,
    { gapMetres = 1.15, mirrored = false, holdSec = 0 }: Staging = {},
): Motion => {
    const durationSec = take.durationSec + holdSec;
    const partner = gapMetres === null ? null : perform({ durationSec, gapMetres, target: [] });
    return {
        durationSec,
        at: (tSec) => {
            const body = centred(take.at(tSec), take.facingAt(tSec));
            return {
                target: mapBody(mirrored ? mirror(body) : body, (place) =>
                    add(place, [-(gapMetres ?? 0) / 2, 0, 0]),
                ),
                opponent: partner && partner.at(tSec).opponent,
                contact: 'apart',
            };
        },
    };
};
