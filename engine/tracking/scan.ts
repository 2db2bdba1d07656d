import type { Span } from '~/contract/time';

import type { Detection } from '../pose/skeleton';

/** A kept chunk is reused for an equal request. */
export type ScanRequest = Span;

export interface Person extends Detection {
    /** The same person keeps it within one chunk. */
    trackId: number;
    look: number[];
}

export interface ScanFrame {
    tSec: number;
    people: Person[];
}

export interface ScanChunk extends Span {
    frames: ScanFrame[];
}
