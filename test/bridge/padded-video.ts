import { open, readFile } from 'node:fs/promises';

/**
 * Copies an MP4 with no sound to the far end of a file of the given size, up to 4 GB. The padding is
 * a hole, so it takes no room on the disk.
 */
export const writePaddedVideo = async (source: string, target: string, sizeBytes: number) => {
    const bytes = await readFile(source);
    const padding = sizeBytes - bytes.length;

    const chunkTable = bytes.lastIndexOf('stco');
    for (let chunk = 0; chunk < bytes.readUInt32BE(chunkTable + 8); chunk++) {
        const entry = chunkTable + 12 + chunk * 4;
        bytes.writeUInt32BE(bytes.readUInt32BE(entry) + padding, entry);
    }
    const freeBox = Buffer.from('sizefree');
    freeBox.writeUInt32BE(padding);

    const typeBoxSize = bytes.readUInt32BE(0);
    const file = await open(target, 'w');
    await file.writev([bytes.subarray(0, typeBoxSize), freeBox], 0);
    await file.writev([bytes.subarray(typeBoxSize)], typeBoxSize + padding);
    await file.close();
};
