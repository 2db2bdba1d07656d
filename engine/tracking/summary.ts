import type { Span } from '~/contract/time';

import type { Box } from '../pose/geometry';
import { describeBody, type Body } from './body';
import type { ScanChunk, ScanFrame } from './scan';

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

export const summariseScan = ({ frames, content, ...chunk }: ScanChunk): ScanSummary => ({
    ...chunk,
    steps: frames.map(({ tSec, camera, still, people, signature }, index) => ({
        tSec,
        endSec: frames[index + 1]?.tSec ?? chunk.endSec,
        camera,
        still,
        content,
        signature: Uint8Array.from(signature),
        figures: people.map((person) => ({
            ...describeBody(person, content),
            trackId: person.trackId,
            look: Uint8Array.from(person.look),
        })),
    })),
});
