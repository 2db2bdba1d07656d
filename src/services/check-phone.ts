import type { Analyser } from '~/analyser/protocol/analyser';
import { memoryTrack } from '~/analyser/protocol/memory-track';
import type { FighterPick, Setup } from '~/contract/setup';

import type { DeviceServices, PhoneCheckUpdate, Videos } from './types';

const TIMED_SEC = 8;
const STILL_PX = 360;

const timedSetup = (pick: FighterPick): Setup => {
    const startSec = Math.max(0, pick.tSec - TIMED_SEC / 2);
    return {
        discipline: 'boxing',
        stretch: { startSec, endSec: startSec + TIMED_SEC },
        rounds: null,
        pick,
        mirrored: false,
        corrections: [],
    };
};

/** Takes the sample through each stage of an analysis, so that a fault names its stage. */
export const createPhoneCheck =
    (
        videos: Pick<Videos, 'importSample' | 'remove'>,
        analyser: Analyser<string>,
        nowMs: () => number,
    ): DeviceServices['checkPhone'] =>
    async (onUpdate, signal) => {
        const run = async <T>(step: PhoneCheckUpdate['step'], work: () => Promise<T>) => {
            if (signal.aborted) return null;
            onUpdate({ step, state: 'running' });
            const startMs = nowMs();
            try {
                const result = await work();
                const tookSec = (nowMs() - startMs) / 1000;
                const videoSecPerSec = step === 'speed' ? TIMED_SEC / tookSec : undefined;
                onUpdate({ step, state: 'passed', tookSec, videoSecPerSec });
                return result;
            } catch (error) {
                const reason = error instanceof Error ? error.message : String(error);
                if (!signal.aborted) onUpdate({ step, state: 'failed', reason });
                return null;
            }
        };

        const video = await run('video', videos.importSample);
        if (!video) return;
        const { name, facts } = video;

        const decodeFrames = async () => {
            const stills = await analyser.stills(name, [0, facts.durationSec / 2], STILL_PX);
            if (stills[0].jpegBase64 !== stills[1].jpegBase64) return stills;
            throw new Error('The decoder gave the same picture for two different moments.');
        };
        const findFighter = async () => {
            const { people } = await analyser.pickFrame(name);
            if (people.length >= 2) return people[0];
            throw new Error(`The models found ${people.length} of the sample’s 2 fighters.`);
        };
        const analyse = (pick: FighterPick) =>
            analyser.analyse(name, {
                setup: timedSetup(pick),
                track: memoryTrack(),
                signal,
                onProgress: () => {},
            });

        const pick = (await run('frames', decodeFrames)) && (await run('models', findFighter));
        if (pick) await run('speed', () => analyse(pick));
        await videos.remove(name);
    };
