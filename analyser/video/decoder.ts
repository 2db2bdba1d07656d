import { type InputVideoTrack, type VideoSample, VideoSampleSink } from 'mediabunny';

import type { IndexedFrame } from './container';
import { shiftedSamples } from './shifted-samples';
import { unlessStalled } from './stall';

/** Decoders round times to microseconds. */
const SAME_FRAME_SEC = 1e-4;
/** Decoding through a gap this short is cheaper than starting a new decoder. */
const SHORT_GAP_SEC = 0.5;

type SamplesFrom = (keySec: number) => AsyncGenerator<VideoSample, void>;

/** One decoder that moves forward through the file. */
const startRun = (samplesFrom: SamplesFrom, keySec: number) => {
    // From the key frame, not the wanted frame, so that a long way there is not taken for a stall.
    const samples = samplesFrom(keySec);
    let current: VideoSample | null = null;
    return {
        leadsTo: (frame: IndexedFrame): boolean => {
            const nowSec = current?.timestamp ?? keySec;
            return nowSec <= frame.atSec + SAME_FRAME_SEC && nowSec >= frame.keySec - SHORT_GAP_SEC;
        },
        advanceTo: async (frame: IndexedFrame): Promise<VideoSample> => {
            while (!current || current.timestamp < frame.atSec - SAME_FRAME_SEC) {
                const lastSec = current?.timestamp ?? -Infinity;
                current?.close();
                const next = await unlessStalled(samples.next());
                if (next.done) throw new Error('The file ends before its index does');
                current = next.value;
                if (lastSec < 0 && current.timestamp <= lastSec)
                    throw new Error('The decoder’s clock stopped');
            }
            return current;
        },
        stop: (): void => {
            current?.close();
            void samples.return();
        },
    };
};

/** WebCodecs, kept where it stopped, so that chunks with far-apart key frames cost no more. */
export const createDecoder = (track: InputVideoTrack) => {
    const sink = new VideoSampleSink(track);
    const usual: SamplesFrom = (keySec) => sink.samples(keySec);
    const shifted: SamplesFrom = (keySec) => shiftedSamples(track, keySec);
    let run: ReturnType<typeof startRun> | null = null;

    const stop = (): void => {
        run?.stop();
        run = null;
    };

    const decode = async (frame: IndexedFrame, samplesFrom: SamplesFrom): Promise<VideoSample> => {
        if (!run?.leadsTo(frame)) stop();
        run ??= startRun(samplesFrom, frame.keySec);
        try {
            return await run.advanceTo(frame);
        } catch (error) {
            stop();
            throw error;
        }
    };

    return {
        /** Tries twice, because a phone takes decoders away from an app that leaves the front. */
        frameAt: (frame: IndexedFrame) =>
            decode(frame, usual).catch(() => decode(frame, frame.keySec < 0 ? shifted : usual)),
        stop,
    };
};
