import { MAX_RANGE_BYTES } from '../protocol/messages';
import type { RangedBytes } from '../video/video-file';

/** A few for each worker, since each reads its own part of the file. */
const KEPT_BLOCKS = 16;

/** The end is exclusive. */
export type ByteRange = [start: number, end: number];

/** Turns the decoders' many small reads into few large ones, since each leaves the page's process. */
export const createRangedBytes = (
    size: number,
    ask: (...range: ByteRange) => Promise<Uint8Array>,
): RangedBytes => {
    // In order of use, the oldest first.
    const blocks = new Map<number, Promise<Uint8Array>>();

    const fetchBlock = async (from: number) => {
        try {
            return await ask(from, Math.min(size, from + MAX_RANGE_BYTES));
        } catch (error) {
            blocks.delete(from);
            throw error;
        }
    };

    const blockAt = (from: number) => {
        const block = blocks.get(from) ?? fetchBlock(from);
        blocks.delete(from);
        blocks.set(from, block);
        if (blocks.size > KEPT_BLOCKS) blocks.delete([...blocks.keys()][0]);
        return block;
    };

    return {
        size,
        read: async (start, end) => {
            const bytes = new Uint8Array(end - start);
            const first = start - (start % MAX_RANGE_BYTES);
            for (let from = first; from < end; from += MAX_RANGE_BYTES) {
                const part = (await blockAt(from)).subarray(Math.max(0, start - from), end - from);
                bytes.set(part, Math.max(0, from - start));
            }
            return bytes;
        },
    };
};
