import type { Aspect, Discipline } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';
import type { Report } from '~/contract/report';
import type { FighterPick, Setup, Sighting } from '~/contract/setup';
import type { TrackStore } from '~/engine/track/store';

export interface VideoFacts {
    durationSec: number;
    /** As displayed: upright, in square pixels. */
    width: number;
    height: number;
    framesPerSec: number;
    sizeBytes: number;
    /** The container's time of the first frame. All our times count from that frame. */
    firstFrameSec: number;
    /** Tells whether a file that is picked again is the same one. */
    fingerprint: string;
}

export interface Still {
    tSec: number;
    width: number;
    height: number;
    jpegBase64: string;
}

/** A frame for Fighter pick. Tapping a person makes them the setup's `pick`. */
export interface PickFrame {
    still: Still;
    people: FighterPick[];
}

/** What a few samples of the video promise. */
export interface Survey {
    /** A good frame to pick the fighter on. */
    bestSec: number;
    outlook: { aspect: Aspect; likely: boolean; reason: string | null }[];
    /** The video stopped decoding before the last sample. */
    cutShort?: boolean;
}

export interface AnalysisProgress {
    /** 0 to 1. */
    done: number;
    secondsLeft: number | null;
}

export interface AnalysisJob {
    setup: Setup;
    /** Chunks found here are not analysed again: resuming and correcting are the same call. */
    track: TrackStore;
    signal: AbortSignal;
    onProgress(progress: AnalysisProgress): void;
}

export interface AnalysisResult {
    measurements: Measurement[];
    /** The preview. The server makes the same report from the same Measurements. */
    report: Report;
    /** Each has exactly the time of a leading finding's first chip. */
    keyFrames: Still[];
    /** Who was followed, at about a dozen moments across the fight. */
    followed: Sighting[];
    targetTrackId: number;
    /** The workers' time by stage, for benchmarks. */
    stageSec?: Record<string, number>;
}

/** The analyser as its callers see it. `Video` is however the caller names a video. */
export interface Analyser<Video> {
    /** Rejects with a `Refusal` that names the cause when the video cannot be analysed. */
    inspect(video: Video, options?: { anyLength: boolean }): Promise<VideoFacts>;
    /**
     * With no time, the first good frame that a short search finds. With `needsBoth`, a frame on
     * which the fighters may share a box gives only one person.
     */
    pickFrame(video: Video, tSec?: number, options?: { needsBoth: boolean }): Promise<PickFrame>;
    survey(video: Video, discipline: Discipline): Promise<Survey>;
    stills(video: Video, times: number[], longSidePx: number): Promise<Still[]>;
    analyse(video: Video, job: AnalysisJob): Promise<AnalysisResult>;
}
