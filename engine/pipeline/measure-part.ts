import type { Measurement } from '~/contract/measurement';
import type { Setup } from '~/contract/setup';

import { measureFight } from '../measures';
import type { DetailChunk, RefinePlan } from '../refine/detail';
import { encodeMomentPages } from '../track/kept-moments';
import { assembleFight, type Following } from '../tracking';
import type { Fight } from '../tracking/fight';
import { withoutMargins, type Part } from './parts';

export interface RefinedChunk {
    plan: RefinePlan;
    detail: DetailChunk;
}

export interface PartToMeasure {
    part: Part;
    setup: Setup;
    following: Following;
    chunks: RefinedChunk[];
}

export interface MeasuredPart {
    measurements: Measurement[];
    momentPages: [name: string, bytes: Uint8Array][];
}

export const measurePart = (
    { part, setup, following, chunks }: PartToMeasure,
    onFight?: (fight: Fight) => void,
): MeasuredPart => {
    const plans = chunks.map(({ plan }) => plan);
    const details = chunks.map(({ detail }) => detail);
    const fight = assembleFight(part.withMargins, plans, details, following, setup);
    onFight?.(fight);
    const { measurements, moments } = measureFight(fight, setup.discipline);
    return {
        measurements: withoutMargins(measurements, part),
        momentPages: encodeMomentPages(part, moments),
    };
};
