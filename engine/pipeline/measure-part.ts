import type { Measurement } from '~/contract/measurement';
import type { Setup } from '~/contract/setup';

import { measureFight } from '../measures';
import type { DetailChunk, RefinePlan } from '../refine/detail';
import { decodePiece } from '../track/codec';
import { encodeMomentPages } from '../track/kept-moments';
import { assembleFight, type Following } from '../tracking';
import type { Fight } from '../tracking/fight';
import { withoutMargins, type Part } from './parts';

/** Kept once its chunk is, so that measuring again reads none of the first pass. */
export interface FulfilledPlan extends RefinePlan {
    /** Names all that it was made from. */
    key: string;
    detail: { name: string; checksum: string };
}

export type PackedChunk = Record<'plan' | 'detail', Uint8Array>;

/** Plain data with the chunks still packed, so that it crosses to a worker cheaply. */
export interface PartToMeasure {
    part: Part;
    setup: Setup;
    following: Following;
    chunks: PackedChunk[];
}

export interface MeasuredPart {
    measurements: Measurement[];
    momentPages: [name: string, bytes: Uint8Array][];
}

const unpack = <Chunk>(bytes: Uint8Array): Chunk => {
    const chunk = decodePiece<Chunk>(bytes);
    if (!chunk) throw new Error('Part of the analysis could not be read back from this device.');
    return chunk;
};

export const measurePart = (
    { part, setup, following, chunks }: PartToMeasure,
    onFight?: (fight: Fight) => void,
): MeasuredPart => {
    const plans = chunks.map(({ plan }) => unpack<FulfilledPlan>(plan));
    const details = chunks.map(({ detail }) => unpack<DetailChunk>(detail));
    const fight = assembleFight(part.withMargins, plans, details, following, setup);
    onFight?.(fight);
    const { measurements, moments } = measureFight(fight, setup.discipline);
    return {
        measurements: withoutMargins(measurements, part),
        momentPages: encodeMomentPages(part, moments),
    };
};
