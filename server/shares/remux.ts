import path from 'node:path';

import {
    Conversion,
    EncodedPacketSink,
    FilePathSource,
    FilePathTarget,
    Input,
    MATROSKA,
    MP4,
    Mp4OutputFormat,
    Output,
    QTFF,
    WEBM,
    WebMOutputFormat,
    type VideoCodec,
} from 'mediabunny';

const BUFFER_BYTES = 2 * 1024 ** 2;

/** The container in which browsers expect the codec. */
const formatFor = (codec: VideoCodec | null) =>
    codec === 'vp8' || codec === 'vp9'
        ? new WebMOutputFormat()
        : new Mp4OutputFormat({ fastStart: false });

/**
 * Copies the picture and sound, undecoded, to a new file beside the old one, and gives its name.
 * Location, dates, device and data tracks stay behind. Rotation is kept, and the first frame is
 * moved to time zero, which is where the report's times count from.
 */
export const remux = async (file: string): Promise<string> => {
    // No playlist formats: a playlist could name other files of this server.
    const input = new Input({
        source: new FilePathSource(file, { maxCacheSize: BUFFER_BYTES }),
        formats: [MP4, QTFF, WEBM, MATROSKA],
    });
    try {
        const video = await input.getPrimaryVideoTrack();
        if (!video) throw new Error('The file has no video track');
        const format = formatFor(await video.getCodec());
        const name = `video${format.fileExtension}`;
        const target = new FilePathTarget(path.join(path.dirname(file), name), {
            chunkSize: BUFFER_BYTES,
        });
        const output = new Output({ format, target });
        const conversion = await Conversion.init({
            input,
            output,
            tracks: 'primary',
            trim: { start: Math.max(0, await video.getFirstTimestamp()) },
            copy: { mode: 'forced' },
            tags: {},
            showWarnings: false,
        });
        // Either way the conversion would succeed, with the sound alone.
        const keyPacket = await new EncodedPacketSink(video).getFirstKeyPacket({
            verifyKeyPackets: true,
        });
        if (!keyPacket || !conversion.utilizedTracks.includes(video)) {
            await output.cancel();
            throw new Error('The video track cannot be copied');
        }
        for (const track of output.tracks) delete track.metadata.name;
        await conversion.execute();
        return name;
    } finally {
        input.dispose();
    }
};
