import { decodePiece, encodePiece } from './codec';
import { fingerprint } from './fingerprint';
import type { TrackStore } from './store';

/** A piece is named after all that it was made from, so only an equal request finds it again. */
export const pieceName = (kind: string, madeFrom: unknown): string =>
    `${kind}-${fingerprint(madeFrom)}`;

export const readPiece = async <Piece>(track: TrackStore, name: string): Promise<Piece | null> =>
    decodePiece<Piece>(await track.read(name));

/** Gives the piece as a later run will read it, so that fresh and resumed runs agree exactly. */
const write = async <Piece>(track: TrackStore, name: string, piece: Piece) => {
    const bytes = encodePiece(piece);
    await track.write(name, bytes);
    return { bytes, piece: decodePiece(bytes) as Piece };
};

export const keepPiece = async <Piece>(
    track: TrackStore,
    name: string,
    piece: Piece,
): Promise<Piece> => (await write(track, name, piece)).piece;

export const forgetPiece = (track: TrackStore, name: string): Promise<unknown> =>
    write(track, name, null);

export const readOrMake = async <Piece>(
    track: TrackStore,
    name: string,
    make: () => Promise<Piece>,
) => {
    const bytes = await track.read(name);
    const piece = decodePiece<Piece>(bytes);
    if (bytes && piece) return { bytes, piece, made: false };
    return { ...(await write(track, name, await make())), made: true };
};
