import type { Span } from '~/contract/time';

import type { Box } from '../pose/geometry';
import type { Detection } from '../pose/skeleton';
import type { FightFrame } from './fight';

/** People are looked for this often. */
export const STEP_SEC = 0.2;

/** A kept chunk is reused for an equal request. */
export type ScanRequest = Span;

export type CameraMove = NonNullable<FightFrame['camera']>;

export interface Person extends Detection {
    /** The same person keeps it within one chunk. */
    trackId: number;
    look: number[];
}

/** How much the picture differs from the glance before, once movement is allowed for. */
export interface Glance {
    tSec: number;
    change: number;
    /** The rise in mean brightness, of 255. */
    brighter: number;
}

export interface ScanFrame {
    tSec: number;
    people: Person[];
    /** The picture as a small square of brightness values. */
    signature: number[];
    /** How the background moves from here to the next frame. */
    camera: CameraMove | null;
    /** The next frame shows the people exactly as this one does. */
    still: boolean;
}

export interface ScanChunk extends Span {
    aspectRatio: number;
    /** The picture without black bars. */
    content: Box;
    frames: ScanFrame[];
    glances: Glance[];
}
