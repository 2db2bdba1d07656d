// Compares the analyser's frames and times with ffmpeg's, for each file in a folder.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { mean } from 'd3-array';
import sharp from 'sharp';

import type { Analyser } from '~/analyser/protocol/analyser';
import { Refusal } from '~/analyser/protocol/refusal';
import { openChromiumPhone } from '~/test/bridge/chromium-phone';
import { openWebKitPhone } from '~/test/bridge/webkit-phone';

const SIDE_PX = 48;
const PLACES = [0, 0.3, 0.6, 0.9];
const TOLERANCE = { timeSec: 0.002, likeness: 0.95, aspectRatio: 0.01 };

interface Probed {
    streams: {
        width: number;
        height: number;
        sample_aspect_ratio?: string;
        side_data_list?: { rotation?: number }[];
    }[];
    frames: { pts_time: string }[];
}

const run = (command: string, file: string, options: string) =>
    execFileSync(command, ['-v', 'fatal', '-i', file, ...options.split(' ')], {
        maxBuffer: Infinity,
    });

const probe = (file: string) => {
    const options = '-select_streams v:0 -show_streams -show_entries frame=pts_time -of json';
    const { streams, frames }: Probed = JSON.parse(String(run('ffprobe', file, options)));
    const { width, height, sample_aspect_ratio: pixel = '1:1', side_data_list: tags } = streams[0];
    const [across, down] = pixel.split(':').map(Number);
    const stored = (width * across) / (height * down);
    return {
        aspectRatio: tags?.some(({ rotation = 0 }) => rotation % 180 !== 0) ? 1 / stored : stored,
        times: frames.map((frame) => Number(frame.pts_time) - Number(frames[0].pts_time)),
    };
};

const greyLevels = async (image: Buffer) => {
    const levels = await sharp(image)
        .resize(SIDE_PX, SIDE_PX, { fit: 'fill' })
        .greyscale()
        .raw()
        .toBuffer();
    const average = mean(levels) ?? 0;
    return Array.from(levels, (level) => level - average);
};

/** Correlation, which tone mapping barely changes and a turn or a flip destroys. */
const likenessOf = async (ours: Buffer, theirs: Buffer) => {
    const [a, b] = await Promise.all([ours, theirs].map(greyLevels));
    // The 1 makes two blank frames alike.
    const dot = (p: number[], q: number[]) => 1 + (mean(p, (level, at) => level * q[at]) ?? 0);
    return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
};

const compare = async (analyser: Analyser<string>, file: string) => {
    const { width, height } = await analyser.inspect(file, { anyLength: true });
    const { aspectRatio, times } = probe(file);
    const [timeErrors, likenesses]: number[][] = [[], []];
    for (const place of PLACES) {
        const index = Math.floor(place * (times.length - 1));
        // Asking between two frames shows that the frame's own time comes back.
        const { still } = await analyser.pickFrame(file, mean(times.slice(index, index + 2)));
        const theirs = run('ffmpeg', file, `-vf select=eq(n\\,${index}) -frames:v 1 -f mjpeg -`);
        timeErrors.push(Math.abs(still.tSec - times[index]));
        likenesses.push(await likenessOf(Buffer.from(still.jpegBase64, 'base64'), theirs));
    }
    const [timeErrorSec, likeness] = [Math.max(...timeErrors), Math.min(...likenesses)];
    const right =
        timeErrorSec <= TOLERANCE.timeSec &&
        likeness >= TOLERANCE.likeness &&
        Math.abs(width / height / aspectRatio - 1) <= TOLERANCE.aspectRatio;
    if (!right) process.exitCode = 1;
    return `${right ? 'right' : 'WRONG'}: ${width}×${height}, within ${(timeErrorSec * 1000).toFixed(1)} ms, likeness ${likeness.toFixed(3)}`;
};

const main = async () => {
    const {
        values,
        positionals: [folder],
    } = parseArgs({ allowPositionals: true, options: { webkit: { type: 'boolean' } } });
    if (!folder) throw new Error('Usage: npm run check:videos -- FOLDER [--webkit]');
    const { host, close } = await (values.webkit ? openWebKitPhone() : openChromiumPhone());
    try {
        for (const name of readdirSync(folder)) {
            const outcome = await compare(host, path.resolve(folder, name)).catch(
                (error: unknown) => {
                    if (error instanceof Refusal) return `refused: ${error.message}`;
                    process.exitCode = 1;
                    return `FAILED: ${error}`;
                },
            );
            console.log(name.padEnd(32), outcome);
        }
    } finally {
        await close();
    }
};

void main();
