// Makes the clips in test/video/clips. Needs ffmpeg. Run with `npx tsx test/video/make-clips.ts`.
import { execFileSync } from 'node:child_process';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import { range } from 'd3-array';

import { clipPath, type Form, FORMS, OTHER_CLIPS } from './forms';
import { drawPattern, PATTERN } from './pattern';

const ffmpeg = (options: string, input?: Buffer) =>
    execFileSync('ffmpeg', `-v error -y ${options}`.trim().split(/\s+/), {
        cwd: clipPath(''),
        input,
    });

const encode = ({ file, frameCount, framesPerSec, sound, filter = 'null', options = '' }: Form) =>
    ffmpeg(
        `-f rawvideo -pix_fmt rgb24 -s ${PATTERN.width}x${PATTERN.height} -r ${framesPerSec} -i -
        ${sound ? `-f lavfi -t ${frameCount / framesPerSec} -i anullsrc=r=48000:cl=mono` : ''}
        -vf ${filter} -fps_mode passthrough -pix_fmt yuv420p -g 12 -sc_threshold 0
        -fflags +bitexact ${options} ${file}`,
        Buffer.concat(range(frameCount).map(drawPattern)),
    );

/** Cutting between key frames without encoding is what leaves an edit list. */
const hideStart = (file: string, seconds: number) => {
    ffmpeg(`-ss ${seconds} -i ${file} -c copy -fflags +bitexact cut-${file}`);
    renameSync(clipPath(`cut-${file}`), clipPath(file));
};

const MATRIX_OFFSET = 44;

/** Writes the track header's matrix, since ffmpeg's option for it differs between versions. */
const tagRotation = (file: string, degrees: number) => {
    const bytes = readFileSync(clipPath(file));
    const matrix = bytes.indexOf('tkhd') + MATRIX_OFFSET;
    const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((degrees * Math.PI) / 180));
    for (const [index, entry] of [cos, sin, 0, -sin, cos].entries()) {
        bytes.writeInt32BE(Math.round(entry) << 16, matrix + index * 4);
    }
    writeFileSync(clipPath(file), bytes);
};

for (const form of [...FORMS, ...OTHER_CLIPS]) {
    encode(form);
    // Part-way through a frame, as a phone's own trimming does.
    if (form.hidden) hideStart(form.file, (form.hidden - 0.4) / form.framesPerSec);
    if (form.rotation) tagRotation(form.file, form.rotation);
}
