import type { FrameSource, PoseModels } from '~/engine/pose/models';

/** Seconds that workers spent, by stage. Decoding runs beside them, so only the wait for it counts. */
export type StageSeconds = Partial<
    Record<'all' | 'decode' | 'pixels' | 'moveNet' | 'blazePose' | 'thunder', number>
>;

export const createStopwatch = () => {
    const seconds: StageSeconds = {};
    const start = (stage: keyof StageSeconds) => {
        const startedMs = performance.now();
        return () => {
            seconds[stage] = (seconds[stage] ?? 0) + (performance.now() - startedMs) / 1000;
        };
    };
    const timeModels = (models: PoseModels): PoseModels => ({
        findPeople: (...look) => {
            const stop = start('moveNet');
            return models.findPeople(...look).finally(stop);
        },
        readArms: (square) => {
            const stop = start('thunder');
            return models.readArms(square).finally(stop);
        },
        refine: (...look) => {
            const stop = start('blazePose');
            return models.refine(...look).finally(stop);
        },
    });
    const timeSource = (source: FrameSource): FrameSource => ({
        aspectRatio: source.aspectRatio,
        async *framesAt(times) {
            let stopWaiting = start('decode');
            for await (const frame of source.framesAt(times)) {
                stopWaiting();
                const read = (longSidePx: number) => {
                    const stop = start('pixels');
                    const picture = frame.read(longSidePx);
                    stop();
                    return picture;
                };
                yield { tSec: frame.tSec, read };
                stopWaiting = start('decode');
            }
        },
    });
    return { seconds, start, timeModels, timeSource };
};
