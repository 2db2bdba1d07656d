import { fromUint8Array, toUint8Array } from 'js-base64';

import type { TrackStore } from '~/engine/track/store';

import type { HostCalls } from '../protocol/messages';
import { readLocalFile } from './local-file';

/** A job's pose track. The host writes it, and is asked for any piece that is not in `folderUrl`. */
export const hostedTrack = (
    host: Pick<HostCalls, 'readTrack' | 'writeTrack'>,
    jobId: number,
    folderUrl: string | null,
): TrackStore => ({
    read: async (piece) => {
        const bytes = folderUrl && (await readLocalFile(new URL(piece, folderUrl).href));
        if (bytes) return bytes;
        const base64 = await host.readTrack(jobId, piece);
        return base64 === null ? null : toUint8Array(base64);
    },
    write: (piece, bytes) => host.writeTrack(jobId, piece, fromUint8Array(bytes)),
});
