import { sum } from 'd3-array';

import type { Span } from '~/contract/time';

import type { Box } from '../pose/geometry';
import { describeBody, type Body } from './body';
import type { Person, ScanChunk, ScanFrame } from './scan';

/** A person without their skeleton. */
export interface Figure extends Body {
    trackId: number;
    look: Uint8Array;
}

/** A frame of the first pass, and the time that it stands for. */
export interface Step extends Pick<ScanFrame, 'tSec' | 'camera' | 'still'> {
    endSec: number;
    content: Box;
    /** In the order of the scan's people. */
    figures: Figure[];
    signature: Uint8Array;
}

/** What deciding who is who needs of a chunk. Those of a whole video stay in memory. */
export interface ScanSummary extends Span, Pick<ScanChunk, 'aspectRatio' | 'glances'> {
    steps: Step[];
}

/** Hands out views of one buffer, since a buffer each would cost more memory than its bytes. */
const packer = (lists: readonly number[][]) => {
    const bytes = new Uint8Array(sum(lists, (list) => list.length));
    let used = 0;
    return (list: number[]) => {
        bytes.set(list, used);
        return bytes.subarray(used, (used += list.length));
    };
};

export const summariseScan = ({ frames, content, ...chunk }: ScanChunk): ScanSummary => {
    const pack = packer(
        frames.flatMap(({ signature, people }) => [signature, ...people.map(({ look }) => look)]),
    );
    const toFigure = (person: Person): Figure => {
        const { box, centre, neck, size, score, poised, grounded } = describeBody(person, content);
        const { trackId, look } = person;
        return { box, centre, neck, size, score, poised, grounded, trackId, look: pack(look) };
    };
    return {
        ...chunk,
        steps: frames.map(({ tSec, camera, still, people, signature }, index) => ({
            tSec,
            endSec: frames[index + 1]?.tSec ?? chunk.endSec,
            camera,
            still,
            content,
            signature: pack(signature),
            figures: people.map(toFigure),
        })),
    };
};
