import sharp from 'sharp';

import { KEY_FRAME_LIMITS } from '~/contract/limits';

import type { Queries } from '../db/database';
import { keyFrames, type AnalysisRow } from '../db/schema';
import { ApiError } from '../http/api-error';
import { ofRevision } from './records';

/** The picture's kind and size are read from its bytes. */
export const decodeKeyFrame = async (jpegBase64: string): Promise<Buffer> => {
    const bytes = Buffer.from(jpegBase64, 'base64');
    // The signature comes first, so that no other format's reader ever sees an upload.
    const isJpeg = bytes.toString('hex', 0, 3) === 'ffd8ff';
    const size =
        isJpeg &&
        (await sharp(bytes)
            .metadata()
            .catch(() => null));
    if (!size) throw new ApiError('invalid_request', 'A frame must be a JPEG picture.');

    const { longSidePx } = KEY_FRAME_LIMITS;
    if (Math.max(size.width, size.height) > longSidePx) {
        throw new ApiError(
            'too_large',
            `A frame can be at most ${longSidePx} pixels wide or high.`,
        );
    }
    return bytes;
};

/** Those of the revision that is shown. */
export const readKeyFrames = (db: Queries, { id, revision }: AnalysisRow) =>
    db
        .select()
        .from(keyFrames)
        .where(ofRevision(keyFrames, id, revision))
        .orderBy(keyFrames.index);
