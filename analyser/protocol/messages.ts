import type { Discipline } from '~/contract/disciplines';
import type { Setup } from '~/contract/setup';

import type {
    AnalysisProgress,
    AnalysisResult,
    PickFrame,
    Still,
    Survey,
    VideoFacts,
} from './analyser';

/** The most that the page asks for in one message. */
export const MAX_RANGE_BYTES = 1024 * 1024;

export interface VideoRef {
    name: string;
    sizeBytes: number;
    /** Where the page's `<video>` element can play it. */
    url: string | null;
    /** The page may read this file, and a pose track's, by their addresses. */
    direct?: boolean;
}

/** The one message that is not a string. A carrier that can send it saves the page asking for ranges. */
export interface VideoHandOver {
    name: string;
    blob: Blob;
}

/** What the host calls on the page. */
export interface PageCalls {
    ping(): void;
    inspect(video: VideoRef, anyLength: boolean): Promise<VideoFacts>;
    pickFrame(video: VideoRef, tSec: number | null, needsBoth: boolean): Promise<PickFrame>;
    survey(video: VideoRef, discipline: Discipline): Promise<Survey>;
    stills(video: VideoRef, times: number[], longSidePx: number): Promise<Still[]>;
    analyse(
        video: VideoRef,
        jobId: number,
        setup: Setup,
        trackUrl: string | null,
    ): Promise<AnalysisResult>;
    cancel(jobId: number): void;
}

/** What the page calls on the host. Bytes travel as base64. */
export interface HostCalls {
    ready(): void;
    readRange(name: string, start: number, end: number): Promise<string>;
    readTrack(jobId: number, piece: string): Promise<string | null>;
    writeTrack(jobId: number, piece: string, base64: string): Promise<void>;
    progress(jobId: number, progress: AnalysisProgress): void;
}

/** The script that a web view runs to give the page a message. */
export const deliveryScript = (text: string): string =>
    `window.postMessage(${JSON.stringify(text)}, '*'); true;`;
