import {
    BlobSource,
    CustomSource,
    EncodedPacketSink,
    Input,
    type InputVideoTrack,
    MATROSKA,
    MP4,
    QTFF,
    WEBM,
} from 'mediabunny';

import type { VideoFacts } from '../protocol/analyser';
import { fromPlayerSec, toPlayerSec } from '../protocol/player-time';
import { Refusal, refuse } from '../protocol/refusal';
import { VideoBroke } from '../protocol/video-broke';
import { fingerprintOf } from './fingerprint';
import type { VideoFile } from './video-file';

/** A frame in the file's index. Both times are on the container's clock. */
export interface IndexedFrame {
    atSec: number;
    /** The key frame that it is decoded from. */
    keySec: number;
}

export interface Container {
    track: InputVideoTrack;
    facts: VideoFacts;
    /** The frame showing at one of our times, found without decoding. */
    locate(tSec: number): Promise<IndexedFrame>;
    close(): void;
}

const FRAMES_FOR_RATE = 120;
/** A header that promises this much more than the file holds marks a file that was cut short. */
const CUT_SHORT_SEC = 2;
const INDEX_ONLY = { metadataOnly: true };

/** Each worker has its own cache, and reads forward. */
const CACHE = { maxCacheSize: 2 * 2 ** 20 };

const sourceOf = (bytes: VideoFile['bytes']) =>
    bytes instanceof Blob
        ? new BlobSource(bytes, CACHE)
        : new CustomSource({
              ...CACHE,
              getSize: () => bytes.size,
              read: bytes.read,
              prefetchProfile: 'fileSystem',
          });

const findTrack = async (input: Input): Promise<InputVideoTrack> => {
    if (!(await input.canRead())) throw refuse.notAVideo();
    const track = await input.getPrimaryVideoTrack();
    if (track && (await track.getFirstTimestampOrNull()) !== null) return track;
    const soundOnly = !track && (await input.getAudioTracks()).length > 0;
    throw soundOnly ? refuse.notAVideo() : refuse.damaged();
};

/** Frames that an edit list leaves out, wholly or in part, start at negative times. */
const findFirstFrame = async (track: InputVideoTrack, packets: EncodedPacketSink) => {
    const atZero = await packets.getPacket(0, INDEX_ONLY);
    if (!atZero) return track.getFirstTimestamp();
    return atZero.timestamp < 0 ? Math.max(0, atZero.timestamp + atZero.duration) : 0;
};

const readIndex = async (input: Input, bytes: VideoFile['bytes']): Promise<Container> => {
    const track = await findTrack(input);
    const packets = new EncodedPacketSink(track);
    const firstFrameSec = await findFirstFrame(track, packets);
    const heldEndSec = await track.computeDuration();
    const promisedEndSec = (await track.getDurationFromMetadata()) ?? 0;
    const cutShort = promisedEndSec > (await input.computeDuration()) + CUT_SHORT_SEC;
    const facts: VideoFacts = {
        durationSec: (cutShort ? promisedEndSec : heldEndSec) - firstFrameSec,
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
        framesPerSec: (await track.computePacketStats(FRAMES_FOR_RATE)).averagePacketRate,
        sizeBytes: bytes.size,
        firstFrameSec,
        fingerprint: await fingerprintOf(bytes),
    };

    const locate = async (tSec: number): Promise<IndexedFrame> => {
        const sec = toPlayerSec(tSec, facts);
        if (cutShort && sec >= heldEndSec) throw new VideoBroke(fromPlayerSec(heldEndSec, facts));
        const packet = await packets.getPacket(sec, INDEX_ONLY);
        const key = packet && (await packets.getKeyPacket(packet.timestamp, INDEX_ONLY));
        if (packet && key) return { atSec: packet.timestamp, keySec: key.timestamp };
        // A file that starts between key frames shows nothing before the first one.
        const first = await packets.getFirstKeyPacket(INDEX_ONLY);
        if (!first) throw new VideoBroke(0);
        return { atSec: first.timestamp, keySec: first.timestamp };
    };
    return { track, facts, locate, close: () => input.dispose() };
};

/** Reads the header and index, never the whole file. */
export const openContainer = async (bytes: VideoFile['bytes']): Promise<Container> => {
    if (bytes.size === 0) throw refuse.damaged();
    const input = new Input({ formats: [MP4, QTFF, WEBM, MATROSKA], source: sourceOf(bytes) });
    try {
        return await readIndex(input, bytes);
    } catch (error) {
        input.dispose();
        throw error instanceof Refusal ? error : refuse.damaged();
    }
};
