import { readBytes, type VideoFile } from './video-file';

const SAMPLE_BYTES = 16 * 1024;
/** Away from both ends, where a gallery may rewrite dates each time that it exports the file. */
const SAMPLE_PLACES = [0.3, 0.5, 0.7];
const FNV = { basis: 0x811c9dc5, prime: 0x01000193 };

/** The size, and an FNV-1a hash of three samples. A web view's page may lack `crypto.subtle`. */
export const fingerprintOf = async (bytes: VideoFile['bytes']): Promise<string> => {
    let hash = FNV.basis;
    for (const place of SAMPLE_PLACES) {
        const start = Math.floor(bytes.size * place);
        const sample = await readBytes(bytes, start, Math.min(bytes.size, start + SAMPLE_BYTES));
        for (const byte of sample) hash = Math.imul(hash ^ byte, FNV.prime);
    }
    return `${bytes.size}-${(hash >>> 0).toString(16)}`;
};
