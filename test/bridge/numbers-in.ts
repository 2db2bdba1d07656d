import sharp from 'sharp';

import type { Still } from '~/analyser/protocol/analyser';

import { readPattern } from '../video/pattern';

/** The frame numbers that these stills of a numbered clip show. */
export const numbersIn = (stills: Still[]): Promise<(number | null)[]> =>
    Promise.all(
        stills.map(async ({ width, height, jpegBase64 }) => {
            const rgba = await sharp(Buffer.from(jpegBase64, 'base64'))
                .ensureAlpha()
                .raw()
                .toBuffer();
            return readPattern({ width, height, data: new Uint8ClampedArray(rgba) });
        }),
    );
