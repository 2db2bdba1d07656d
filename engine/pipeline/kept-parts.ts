import type { Measurement } from '~/contract/measurement';
import type { Setup } from '~/contract/setup';

import { between, contains, overlapSec } from '../spans';
import { fingerprint } from '../track/fingerprint';
import { forgetPiece, keepPiece, readPiece } from '../track/keep';
import type { TrackStore } from '../track/store';
import type { Following } from '../tracking';
import type { ScanRequest } from '../tracking/scan';
import type { MeasuredPart, PartToMeasure } from './measure-part';
import type { Part } from './parts';

/** All that a part's measurements depend on, and no more: a correction elsewhere leaves it equal. */
export interface PartBasis extends Omit<PartToMeasure, 'chunks'> {
    requests: ScanRequest[];
}

export const basisOf = (
    part: Part,
    allRequests: ScanRequest[],
    following: Following,
    setup: Setup,
): PartBasis => {
    const requests = allRequests.filter((request) => overlapSec(request, part.withMargins) > 0);
    const scanned = { startSec: requests[0]?.startSec ?? 0, endSec: requests.at(-1)?.endSec ?? 0 };
    const corrections = setup.corrections.filter(
        (correction) =>
            correction.kind === 'leave_out' && overlapSec(correction, part.withMargins) > 0,
    );
    return {
        part,
        requests,
        setup: { ...setup, corrections },
        following: {
            ...following,
            steps: between(following.steps, scanned.startSec, scanned.endSec),
            cuts: following.cuts.filter((tSec) => contains(scanned, tSec)),
        },
    };
};

interface KeptPart {
    key: string;
    measurements: Measurement[];
}

/** Measured parts in the pose track. Only the same `edition` of the engine reads one back. */
export const keptParts = (track: TrackStore, edition: string | undefined) => {
    const nameOf = ({ part }: PartBasis) => `part-${part.index}`;
    // The steps stand apart, since a following that was read back has them in another place.
    const keyOf = ({ following: { steps, ...following }, ...basis }: PartBasis) =>
        fingerprint([edition, basis, following, steps]);
    return {
        read: async (basis: PartBasis): Promise<Measurement[] | null> => {
            const kept = edition ? await readPiece<KeptPart>(track, nameOf(basis)) : null;
            return kept && kept.key === keyOf(basis) ? kept.measurements : null;
        },
        write: async (basis: PartBasis, { measurements, momentPages }: MeasuredPart) => {
            // Were the run killed between two pages, the old part would no longer match them.
            await forgetPiece(track, nameOf(basis));
            for (const [name, bytes] of momentPages) await track.write(name, bytes);
            const part: KeptPart = { key: keyOf(basis), measurements };
            return (await keepPiece(track, nameOf(basis), part)).measurements;
        },
    };
};
