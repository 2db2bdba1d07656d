import { openAsBlob } from 'node:fs';

import { range } from 'd3-array';

import { fingerprintOf } from '~/analyser/video/fingerprint';
import type { Upload } from '~/dev/server/client';
import { analyseSample } from '~/dev/server/sample';

let sample: Promise<Upload> | undefined;

/** The sample as another device would send it. It takes seconds to make, so it is made once. */
export const sampleUpload = (): Promise<Upload> => (sample ??= analyseSample());

/** An analysis of a video of any length: the sample's Measurements, as many times as they fit. */
export const repeatSampleOver = async (file: string, durationSec: number): Promise<Upload> => {
    const { details, bout, measurements, keyFrames } = await sampleUpload();
    const blob = await openAsBlob(file);
    const video = { durationSec, sizeBytes: blob.size, fingerprint: await fingerprintOf(blob) };
    return {
        keyFrames: keyFrames.filter(({ tSec }) => tSec < durationSec),
        details: { ...details, video: { ...details.video, ...video } },
        bout: { ...bout, stretch: { startSec: 0, endSec: durationSec } },
        measurements: range(0, durationSec, bout.stretch.endSec).flatMap((offsetSec) =>
            measurements
                .filter(({ tSec }) => tSec + offsetSec < durationSec)
                .map((row) => ({
                    ...row,
                    tSec: row.tSec + offsetSec,
                    endSec: row.endSec && Math.min(durationSec, row.endSec + offsetSec),
                })),
        ),
    };
};
