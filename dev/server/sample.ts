import { openAsBlob } from 'node:fs';

import sharp from 'sharp';

import { fingerprintOf } from '~/analyser/video/fingerprint';
import { chooseKeyFrameTimes } from '~/engine/findings/key-frames';
import { makePainter } from '~/scripts/render-bouts/frames';
import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { scout } from '~/test/bouts/scout';

import type { Upload } from './client';

const PICTURE = { width: 640, height: 360 };

/**
 * The sample bout through the real measures. Poses and frames come from the script that its video
 * was drawn from, which takes a second where the pose models would take a minute.
 */
export const analyseSample = async (): Promise<Upload> => {
    const { script, camera, discipline, path } = SAMPLE_CLIP;
    const { measurements, report } = scout(script, { ...camera, discipline });
    const paint = makePainter(SAMPLE_CLIP, PICTURE.width, PICTURE.height);
    const keyFrames = chooseKeyFrameTimes(report).map(async (tSec) => {
        const jpeg = await sharp(paint(tSec), { raw: { ...PICTURE, channels: 3 } })
            .jpeg()
            .toBuffer();
        return { tSec, jpegBase64: jpeg.toString('base64') };
    });
    const file = await openAsBlob(path);

    return {
        details: {
            opponentName: 'Sample fighter',
            discipline,
            fightDate: null,
            createdAt: new Date().toISOString(),
            video: {
                ...PICTURE,
                durationSec: script.durationSec,
                framesPerSec: 30,
                firstFrameSec: 0,
                sizeBytes: file.size,
                fingerprint: await fingerprintOf(file),
            },
        },
        bout: { discipline, stretch: report.stretch, rounds: null },
        measurements,
        keyFrames: await Promise.all(keyFrames),
    };
};
