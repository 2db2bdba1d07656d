import type { Measurement } from '~/contract/measurement';
import type { Setup } from '~/contract/setup';

import { measureFight } from '../measures';
import type { DetailChunk } from '../refine/detail';
import { decodePiece } from '../track/codec';
import { encodeMomentPages } from '../track/kept-moments';
import { assembleFight, type Following } from '../tracking';
import type { Fight } from '../tracking/fight';
import type { ScanChunk } from '../tracking/scan';
import { withoutMargins, type Part } from './parts';

/** Plain data with the chunks still packed, so that it crosses to a worker cheaply. */
export interface PartToMeasure {
    part: Part;
    setup: Setup;
    following: Following;
    chunks: { scan: Uint8Array | null; detail: Uint8Array | null }[];
}

export interface MeasuredPart {
    measurements: Measurement[];
    momentPages: [name: string, bytes: Uint8Array][];
}

const unpack = <Chunk>(bytes: Uint8Array | null): Chunk => {
    const chunk = decodePiece<Chunk>(bytes);
    if (!chunk) throw new Error('Part of the analysis could not be read back from this device.');
    return chunk;
};

export const measurePart = (
    { part, setup, following, chunks }: PartToMeasure,
    onFight?: (fight: Fight) => void,
): MeasuredPart => {
    const scans = chunks.map(({ scan }) => unpack<ScanChunk>(scan));
    const details = chunks.map(({ detail }) => unpack<DetailChunk>(detail));
    const fight = assembleFight(part.withMargins, scans, details, following, setup);
    onFight?.(fight);
    const { measurements, moments } = measureFight(fight, setup.discipline);
    return {
        measurements: withoutMargins(measurements, part),
        momentPages: encodeMomentPages(part, moments),
    };
};
