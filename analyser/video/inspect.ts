import type { VideoFacts } from '../protocol/analyser';
import { checkLength, checkSize, refuse } from '../protocol/refusal';
import { VideoBroke } from '../protocol/video-broke';
import { openVideo } from './open-video';
import type { VideoFile } from './video-file';

/** The cheapest checks come first. The last decodes a frame, since a claim of support can be wrong. */
export const inspectVideo = async (file: VideoFile, anyLength = false): Promise<VideoFacts> => {
    checkSize(file.bytes.size);
    const video = await openVideo(file);
    try {
        checkLength(video.facts.durationSec, anyLength);
        for await (const frame of video.framesAt([0])) frame.read(1);
        return video.facts;
    } catch (error) {
        throw error instanceof VideoBroke ? refuse.cannotDecode(video.codecName) : error;
    } finally {
        video.close();
    }
};
