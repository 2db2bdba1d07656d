export interface RangedBytes {
    size: number;
    /** `end` is exclusive. The array has a buffer of its own. */
    read(start: number, end: number): Promise<Uint8Array>;
}

/** A video as the analyser's page knows it. */
export interface VideoFile {
    /** The same for as long as the file is. */
    id: string;
    bytes: Blob | RangedBytes;
    /** What a `<video>` element can play when the decoder fails. */
    playableUrl: string | null;
}

export const readBytes = async (
    bytes: VideoFile['bytes'],
    start: number,
    end: number,
): Promise<Uint8Array> =>
    bytes instanceof Blob
        ? new Uint8Array(await bytes.slice(start, end).arrayBuffer())
        : bytes.read(start, end);
