import type { Box } from './geometry';
import type { Detection, FinePose, Skeleton } from './skeleton';

/** A whole frame as displayed: upright, in square pixels, as RGBA rows. */
export interface Picture {
    width: number;
    height: number;
    data: Uint8ClampedArray;
}

/** A picture may be kept while this many more frames are taken. Then its memory is freed. */
export const PICTURE_LIFE_FRAMES = 4;

/** A decoded frame. It is valid until the next one is taken from its iterator. */
export interface DecodedFrame {
    /** The frame's own time, not the time that was asked for. */
    tSec: number;
    /** Reads the pixels back, never enlarged. This is the costly step. */
    read(longSidePx: number): Picture;
}

export interface FrameSource {
    aspectRatio: number;
    /** The frames showing at these rising times, in order. No frame comes twice. */
    framesAt(times: readonly number[]): AsyncIterable<DecodedFrame>;
}

export interface PoseModels {
    /**
     * Everyone inside a window of the picture. A thorough look costs five quick ones. `pair` is for
     * a window tight around two people, and costs two thirds of one.
     */
    findPeople(
        picture: Picture,
        window: Box,
        effort: 'pair' | 'quick' | 'thorough',
    ): Promise<Detection[]>;
    /** A close look at the person who stands roughly in this pose. */
    refine(picture: Picture, rough: Skeleton): Promise<FinePose | null>;
    /** The best look at gloved hands, on a square picture of an upper body. It costs nearly two quick ones. */
    readArms(square: Picture): Promise<Skeleton>;
}
