import { EncodedPacketSink, type InputVideoTrack, VideoSample } from 'mediabunny';

/**
 * Decodes with times that count from the key frame. A trimmed video starts at a negative time, which
 * some decoders take for a huge one.
 */
export async function* shiftedSamples(
    track: InputVideoTrack,
    keySec: number,
): AsyncGenerator<VideoSample, void> {
    const packets = new EncodedPacketSink(track);
    const [config, key] = [await track.getDecoderConfig(), await packets.getKeyPacket(keySec)];
    if (!config || !key) return;
    const turn = { rotation: await track.getRotation(), flip: await track.getFlip() };

    const decoded: VideoSample[] = [];
    function* drain() {
        for (let sample = decoded.shift(); sample; sample = decoded.shift()) yield sample;
    }

    let wake = () => {};
    const decoder = new VideoDecoder({
        output: (frame) =>
            decoded.push(
                new VideoSample(frame, { ...turn, timestamp: frame.timestamp / 1e6 + keySec }),
            ),
        // The decoder has closed itself, so the next call on it throws.
        error: () => wake(),
    });
    decoder.ondequeue = () => wake();

    try {
        decoder.configure(config);
        for await (const packet of packets.packets(key)) {
            if (packet.timestamp < keySec) continue;
            decoder.decode(
                packet.clone({ timestamp: packet.timestamp - keySec }).toEncodedVideoChunk(),
            );
            if (decoder.decodeQueueSize > 0) await new Promise<void>((resolve) => (wake = resolve));
            yield* drain();
        }
        await decoder.flush();
        yield* drain();
    } finally {
        decoded.forEach((sample) => sample.close());
        if (decoder.state !== 'closed') decoder.close();
    }
}
