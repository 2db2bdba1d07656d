import { range } from 'd3-array';

import { CLEAR_PERSON } from '../likely-fighters';
import { certainLinks } from '../links';
import type { Figure, Step } from '../summary';
import { lookDistance, meanLook, type Look } from './looks';

/** A look that changes by more than this in one step may be someone else's. */
const STEADY_LOOK = 0.13;
const SIGHTINGS_PER_LOOK = 8;
const LASTING_SIGHTINGS = 3;

/** Sightings on successive steps that are certainly of one person. */
export interface Trail {
    /** The index of the step of the first sighting. */
    first: number;
    figures: Figure[];
    /** Each is the mean of a second or two. */
    looks: Look[];
}

export const findTrails = (takes: readonly Step[][]): Trail[] => {
    const trails: Omit<Trail, 'looks'>[] = [];
    let index = 0;
    for (const take of takes) {
        let open: typeof trails = [];
        take.forEach((step, within) => {
            const ends = open.map(({ figures }) => figures[figures.length - 1]);
            const clear = step.figures.filter(({ score }) => score >= CLEAR_PERSON);
            const links = certainLinks(ends, clear, take[within - 1]?.camera ?? null);
            open = clear.map((figure, which) => {
                const from = links[which];
                const goesOn =
                    from >= 0 && lookDistance(ends[from].look, figure.look) <= STEADY_LOOK;
                const trail = goesOn ? open[from] : { first: index, figures: [] };
                if (!goesOn) trails.push(trail);
                trail.figures.push(figure);
                return trail;
            });
            index++;
        });
    }
    return trails.map(({ first, figures }) => {
        const count = Math.ceil(figures.length / SIGHTINGS_PER_LOOK);
        const edge = (piece: number) => Math.round((figures.length * piece) / count);
        const looks = range(count).map((piece) =>
            meanLook(figures.slice(edge(piece), edge(piece + 1)).map(({ look }) => look)),
        );
        return { first, figures, looks };
    });
};

/** A shorter trail is often a blur, half a person or two in one, and teaches no look. */
export const isLasting = ({ figures }: Trail): boolean => figures.length >= LASTING_SIGHTINGS;

export const trailOf = (trails: readonly Trail[], figure: Figure | undefined): Trail | undefined =>
    figure && trails.find(({ figures }) => figures.includes(figure));
