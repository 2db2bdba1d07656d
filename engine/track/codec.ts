import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** The first byte of every kept piece. */
const TRACK_FORMAT = 1;

// A ten-thousandth of the picture is a fifth of a pixel in 4K.
const shorten = (_key: string, value: unknown) =>
    typeof value === 'number' ? Math.round(value * 1e4) / 1e4 : value;

/** A larger hash table packs a piece no better, and is half a megabyte of garbage each time. */
const PACKING = { level: 3, mem: 3 } as const;

export const encodePiece = (piece: unknown): Uint8Array => {
    const packed = deflateSync(strToU8(JSON.stringify(piece, shorten)), PACKING);
    const bytes = new Uint8Array(packed.length + 1);
    bytes[0] = TRACK_FORMAT;
    bytes.set(packed, 1);
    return bytes;
};

/** `null` for a piece that is missing or was cut short by a kill: it is then made again. */
export const decodePiece = <Piece>(bytes: Uint8Array | null): Piece | null => {
    if (bytes?.[0] !== TRACK_FORMAT) return null;
    try {
        return JSON.parse(strFromU8(inflateSync(bytes.subarray(1)))) as Piece;
    } catch {
        return null;
    }
};
