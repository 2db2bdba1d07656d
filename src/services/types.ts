import type { ComponentType } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';

import type { Analyser, VideoFacts } from '~/analyser/protocol/analyser';
import type { TrackStore } from '~/engine/track/store';

/** A video that passed every check and is now in the app's own storage. */
export interface KeptVideo {
    /** Relative, so it outlasts a move of the app's folder. The other services take this name. */
    name: string;
    /** What the gallery called it. */
    label: string | null;
    facts: VideoFacts;
}

export type VideoPick =
    { kind: 'picked'; video: KeptVideo } | { kind: 'cancelled' } | { kind: 'denied' };

export interface PieceUpload {
    url: string;
    headers: Record<string, string>;
    startByte: number;
    /** Exclusive. */
    endByte: number;
    signal?: AbortSignal;
}

export interface UploadReply {
    status: number;
    /** Names are in lower case. */
    headers: Record<string, string>;
    body: string;
}

export interface Videos {
    /** Opens the gallery, checks the video and keeps it. Rejects with a `Refusal`. */
    pick(): Promise<VideoPick>;
    /** Keeps a new copy of the animated sample. */
    importSample(): Promise<KeptVideo>;
    /** For the Settings button after a denied pick. A browser never denies one. */
    openSettings(): Promise<void>;
    /** `null` when the video is no longer on this device. */
    playableUri(name: string): Promise<string | null>;
    remove(name: string): Promise<void>;
    /** PUTs a byte range. Resolves on any status, and rejects when no reply comes. */
    uploadPiece(name: string, piece: PieceUpload): Promise<UploadReply>;
}

/** One analysis's folder. Names hold only letters, digits, dots and hyphens. Writes are atomic. */
export interface AnalysisFiles {
    track: TrackStore;
    readText(name: string): Promise<string | null>;
    writeText(name: string, text: string): Promise<void>;
    writeImage(name: string, jpegBase64: string): Promise<void>;
    imageUri(name: string): Promise<string | null>;
    remove(name: string): Promise<void>;
    removeAll(): Promise<void>;
}

export interface Files {
    of(analysisId: string): AnalysisFiles;
    /** Videos and analyses together, for every account on this device. */
    usedBytes(): Promise<number>;
}

export interface KeyValueStore {
    get(key: string): string | null;
    set(key: string, value: string): void;
    remove(key: string): void;
    keys(): string[];
}

export interface TokenStore {
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
}

export interface Previews {
    /** The URI of a quick, small picture near this time. `null` if a newer request overtook it. */
    near(videoName: string, tSec: number): Promise<string | null>;
}

export interface Haptics {
    /** A time chip, a tab, previous and next. */
    tap(): void;
    /** A step while scrubbing. */
    tick(): void;
    success(): void;
}

export interface Sharing {
    /** Opens the share sheet. A browser copies the link instead. */
    shareLink(url: string, title: string): Promise<'shared' | 'copied' | 'dismissed'>;
    copy(text: string): Promise<void>;
    /** Prints a self-contained document to `<title>.pdf` and opens the share sheet. */
    sharePdf(html: string, title: string): Promise<void>;
}

/** A TrueType file of Inter. */
export interface EmbeddedFont {
    weight: number;
    base64: string;
}

/** Hints that now is a good time to retry. Each returns a function that stops listening. */
export interface Signals {
    onForeground(listener: () => void): () => void;
    onOnline(listener: () => void): () => void;
}

export const PHONE_CHECK_STEPS = ['video', 'frames', 'models', 'speed'] as const;

export type PhoneCheckUpdate = { step: (typeof PHONE_CHECK_STEPS)[number] } & (
    | { state: 'running' }
    | { state: 'passed'; tookSec: number; videoSecPerSec?: number }
    | { state: 'failed'; reason: string }
);

export interface DateInputProps {
    /** Read out by screen readers. */
    label: string;
    placeholder: string;
    /** YYYY-MM-DD, today at the latest. */
    value: string | null;
    onChange(value: string | null): void;
    scheme: 'dark' | 'light';
    accentColor: string;
    /** Plain objects: the web's `<input>` cannot take a Unistyles style. */
    style: ViewStyle;
    textStyle: Pick<TextStyle, 'fontFamily' | 'fontSize'> & { color: string };
}

export interface DeviceServices {
    /** Takes the names of kept videos. Keeps the screen awake while it analyses. */
    analyser: Analyser<string>;
    /** Mounted once, at the root. */
    AnalyserView: ComponentType;
    videos: Videos;
    files: Files;
    /** One store for each id. */
    openStore(id: string): KeyValueStore;
    token: TokenStore;
    previews: Previews;
    haptics: Haptics;
    sharing: Sharing;
    loadPdfFonts(): Promise<EmbeddedFont[]>;
    signals: Signals;
    /**
     * Lets the system run `work` while the app is closed. The entry point calls this as it starts,
     * outside React, because a headless launch mounts nothing.
     */
    runInBackground(work: () => Promise<void>): Promise<void>;
    /** Runs the steps in order on the sample, and stops at the first that fails. */
    checkPhone(onUpdate: (update: PhoneCheckUpdate) => void, signal: AbortSignal): Promise<void>;
}
