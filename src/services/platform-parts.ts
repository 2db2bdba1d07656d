import type { ComponentType } from 'react';

import type { Analyser } from '~/analyser/protocol/analyser';
import type { Carrier } from '~/analyser/protocol/carrier';

import type { DeviceServices, Sharing, Videos } from './types';

/** A video that the analyser can read, and that has yet to pass its checks. */
export interface Candidate {
    name: string;
    label: string | null;
    sizeBytes: number;
    /** Gives the name that it is kept under. Rejects with a `Refusal` when there is no room. */
    keep(): Promise<string>;
    discard(): void;
}

export interface VideoStore extends Pick<Videos, 'playableUri' | 'remove' | 'uploadPiece'> {
    fromGallery(): Promise<Candidate | 'cancelled' | 'denied'>;
    fromSample(): Promise<Candidate>;
}

/** What phones and browsers each do their own way. */
export interface PlatformParts
    extends Pick<DeviceServices, 'files' | 'token' | 'runInBackground'>, Omit<Sharing, 'copy'> {
    carrier: Carrier;
    AnalyserView: ComponentType;
    videoStore: VideoStore;
    preview(videoName: string, tSec: number, analyser: Analyser<string>): Promise<string>;
    assetAsBase64(asset: number): Promise<string>;
}
