import { Refusal } from '../protocol/refusal';
import type { IndexedFrame } from './container';

interface Decoders<Frame> {
    fast(frame: IndexedFrame): Promise<Frame>;
    fallback(frame: IndexedFrame): Promise<Frame>;
    isBlack(frame: Frame): boolean;
}

/** After failing from this many key frames in a row, the fast decoder is not tried again. */
const FAILURES_TO_GIVE_UP = 2;

/** Uses the fallback where the fast decoder fails, stalls or gives black for a picture. */
export const chooseDecoder = <Frame>({ fast, fallback, isBlack }: Decoders<Frame>) => {
    const failedKeys = new Set<number>();
    let givesPictures: boolean | null = null;
    let comparedKeySec: number | null = null;

    /** A video may really start black, so the fallback has the last word, once a key frame. */
    const judge = async (frame: IndexedFrame, decoded: Frame): Promise<boolean | null> => {
        if (!isBlack(decoded)) return true;
        if (comparedKeySec === frame.keySec) return null;
        comparedKeySec = frame.keySec;
        const other = await fallback(frame).catch(() => null);
        return other === null || isBlack(other) ? null : false;
    };

    return async (frame: IndexedFrame): Promise<Frame> => {
        const givenUp = givesPictures === false || failedKeys.size >= FAILURES_TO_GIVE_UP;
        if (givenUp || failedKeys.has(frame.keySec)) return fallback(frame);
        try {
            const decoded = await fast(frame);
            failedKeys.clear();
            givesPictures ??= await judge(frame, decoded);
            if (givesPictures !== false) return decoded;
        } catch (error) {
            if (error instanceof Refusal) throw error;
            failedKeys.add(frame.keySec);
        }
        return fallback(frame);
    };
};
