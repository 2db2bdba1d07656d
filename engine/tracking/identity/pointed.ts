import { greatest } from 'd3-array';

import type { Sighting } from '~/contract/setup';

import { boxOverlap, fromPictureBox } from '../../pose/geometry';
import { indexesBetween } from '../../spans';
import { linkFit } from '../links';
import type { Figure, Step } from '../summary';
import { lookDistance, STRANGER_DISTANCE } from './looks';

/** A box that the user pointed at means the person who fills this much of it, this near in time. */
const POINTED = { overlap: 0.3, reachSec: 0.5 };
/** A person who was pointed at is followed this far either way, even through doubtful links. */
const SHADOW = { steps: 10, leastFit: 0.1 };

export interface Pointed {
    take: readonly Step[];
    index: number;
    figure: Figure;
}

/** Given a look, it must fit too: if the scan missed the fighter, their opponent may fill the box. */
export const pointedAt = (
    takes: readonly Step[][],
    { tSec, box, look }: Sighting & { look?: number[] },
    aspectRatio: number,
): Pointed | null => {
    const wanted = fromPictureBox(box, aspectRatio);
    const take = takes.find((steps) => tSec < steps[steps.length - 1].endSec) ?? [];
    const near = indexesBetween(take, tSec - POINTED.reachSec, tSec + POINTED.reachSec).flatMap(
        (index) => take[index].figures.map((figure) => ({ take, index, figure })),
    );
    const fit = ({ index, figure }: Pointed) =>
        boxOverlap(figure.box, wanted) - Math.abs(take[index].tSec - tSec) / 2;
    const isAlike = ({ figure }: Pointed) =>
        !look || lookDistance(Uint8Array.from(look), figure.look) <= STRANGER_DISTANCE;
    const best = greatest(near.filter(isAlike), fit);
    return best && fit(best) >= POINTED.overlap ? best : null;
};

/** The sightings in the seconds around that are most likely of the same person. */
export const shadowOf = ({ take, index, figure }: Pointed): Figure[] =>
    [-1, 1].flatMap((direction) => {
        const chain = [figure];
        for (let away = 1; away <= SHADOW.steps; away++) {
            const fit = (next: Figure) => linkFit(chain[chain.length - 1], next, null);
            const next = greatest(take[index + direction * away]?.figures ?? [], fit);
            if (next && fit(next) >= SHADOW.leastFit) chain.push(next);
        }
        return chain;
    });
