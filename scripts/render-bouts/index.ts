import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';

import type { Clip } from '~/test/bouts/clips/clip';
import { MUAY_THAI_CLIP } from '~/test/bouts/clips/muay-thai';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { STANCE_CLIP } from '~/test/bouts/clips/stance';
import { WALKS_OUT_CLIP } from '~/test/bouts/clips/walks-out';

import { makePainter } from './frames';

const CLIPS = [SAMPLE_CLIP, MUAY_THAI_CLIP, WALKS_OUT_CLIP, STANCE_CLIP];

const FRAMES_PER_SEC = 30;
/** Drawn larger and scaled down, which smooths the edges. */
const [WIDTH, HEIGHT] = [960, 540];

const FFMPEG_OPTIONS = [
    `-v error -y -f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r ${FRAMES_PER_SEC} -i -`,
    '-vf scale=640:360:flags=area:out_color_matrix=bt709 -pix_fmt yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc bt709',
    `-c:v libx264 -preset slow -crf 27 -g ${2 * FRAMES_PER_SEC} -movflags +faststart`,
].flatMap((options) => options.split(' '));

function* framesOf(clip: Clip) {
    const paint = makePainter(clip, WIDTH, HEIGHT);
    for (let frame = 0; frame < clip.script.durationSec * FRAMES_PER_SEC; frame++) {
        yield paint(frame / FRAMES_PER_SEC);
    }
}

const render = async (clip: Clip) => {
    // A render that is interrupted leaves the committed clip as it was.
    const draft = path.join(tmpdir(), `tapework-${clip.name}.mp4`);
    const ffmpeg = spawn('ffmpeg', [...FFMPEG_OPTIONS, draft], {
        stdio: ['pipe', 'inherit', 'inherit'],
    });
    const [[exitCode]] = await Promise.all([
        once(ffmpeg, 'close'),
        pipeline(framesOf(clip), ffmpeg.stdin),
    ]);
    if (exitCode !== 0) throw new Error(`ffmpeg could not write ${clip.path}.`);
    await copyFile(draft, clip.path);
    console.log(clip.path);
};

const main = async () => {
    const { positionals } = parseArgs({ allowPositionals: true });
    const named = CLIPS.filter(({ name }) => positionals.includes(name));
    if (named.length < positionals.length) {
        throw new Error(`The clips are: ${CLIPS.map(({ name }) => name).join(', ')}.`);
    }
    for (const clip of named.length > 0 ? named : CLIPS) await render(clip);
};

main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
