import { least } from 'd3-array';

import { mapJoints, type Detection } from '../pose/skeleton';
import type { RefinePlan } from '../refine/detail';
import { between } from '../spans';
import type { Following, Role, SettledStep } from './following';
import type { ScanChunk } from './scan';

/** Tells the second pass who is who in one chunk. Mirroring and left-out parts do not change it. */
export const planRefinement = (scan: ScanChunk, following: Following): RefinePlan => {
    const { startSec, endSec } = scan;
    const steps = between(following.steps, startSec, endSec);

    const detectionOf = (step: SettledStep, role: Role): Detection | null => {
        const place = step[role];
        if (!place) return null;
        const sightings = steps.flatMap(({ tSec, [role]: seen }, index) =>
            seen && seen.person !== null
                ? [{ tSec, centre: seen.centre, person: scan.frames[index].people[seen.person] }]
                : [],
        );
        const nearest = least(sightings, ({ tSec }) => Math.abs(tSec - step.tSec));
        if (nearest && place.person !== null) {
            const { box, score, joints } = nearest.person;
            return { box, score, joints };
        }
        // Carried over a drop-out: the nearest pose, moved to where the fighter should be.
        const joints = mapJoints((name) => {
            if (!nearest) return { ...place.centre, score: 0 };
            const { x, y, score } = nearest.person.joints[name];
            const [dx, dy] = [place.centre.x - nearest.centre.x, place.centre.y - nearest.centre.y];
            return { x: x + dx, y: y + dy, score };
        });
        return { box: place.box, score: 0, joints };
    };

    return {
        startSec,
        endSec,
        steps: steps.map((step) => ({
            tSec: step.tSec,
            afterCut: step.afterCut,
            target: detectionOf(step, 'target'),
            opponent: step.target && detectionOf(step, 'opponent'),
            contact: step.contact,
        })),
    };
};
