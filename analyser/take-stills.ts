import type { Still } from './protocol/analyser';
import { openVideo } from './video/open-video';
import { stillsAt } from './video/stills';
import type { VideoFile } from './video/video-file';

export const takeStills = async (
    file: VideoFile,
    times: number[],
    longSidePx: number,
): Promise<Still[]> => {
    const video = await openVideo(file);
    return stillsAt(video, times, longSidePx).finally(() => video.close());
};
