// Runs in the browser: the analyser's video code with no models, read through the frames' numbers.
import { toUint8Array } from 'js-base64';

import { toPlayerSec } from '~/analyser/protocol/player-time';
import { Refusal } from '~/analyser/protocol/refusal';
import { VideoBroke } from '~/analyser/protocol/video-broke';
import { createElementFrames } from '~/analyser/video/element';
import { inspectVideo } from '~/analyser/video/inspect';
import { borrowVideo, lendVideo } from '~/analyser/video/lend';
import { createCanvasReader } from '~/analyser/video/pixels';
import type { VideoFile } from '~/analyser/video/video-file';

import { PATTERN, readPattern } from './pattern';

const fileOf = (base64: string): VideoFile => {
    const bytes = new Blob([new Uint8Array(toUint8Array(base64))]);
    return { id: 'clip', bytes, playableUrl: URL.createObjectURL(bytes) };
};

const probe = {
    inspect: (base64: string, anyLength: boolean) =>
        inspectVideo(fileOf(base64), anyLength).catch((error: unknown) => {
            if (error instanceof Refusal) return { code: error.code, message: error.message };
            throw error;
        }),

    /** One `framesAt` loop for each list of times, on one open video. */
    decode: async (base64: string, loops: number[][]) => {
        const video = await borrowVideo(lendVideo(fileOf(base64)));
        const frames: { tSec: number; number: number | null }[] = [];
        try {
            for (const times of loops) {
                for await (const { tSec, read } of video.framesAt(times)) {
                    frames.push({ tSec, number: readPattern(read(PATTERN.width)) });
                }
            }
            return { frames, brokeAtSec: null };
        } catch (error) {
            if (error instanceof VideoBroke) return { frames, brokeAtSec: error.atSec };
            throw error;
        } finally {
            video.close();
        }
    },

    /** The frames that a player shows after seeking to our times. */
    play: async (base64: string, times: number[]) => {
        const file = fileOf(base64);
        const facts = await inspectVideo(file, true);
        const player = createElementFrames(file.playableUrl);
        const read = createCanvasReader(PATTERN);
        const numbers: (number | null)[] = [];
        for (const tSec of times) {
            const shown = await player.frameAt(toPlayerSec(tSec, facts), PATTERN);
            numbers.push(readPattern(read((canvas) => canvas.drawImage(shown, 0, 0))(Infinity)));
        }
        player.close();
        return numbers;
    },
};

Object.assign(window, { probe });
