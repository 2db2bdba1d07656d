import type { VideoRef } from './messages';

export interface PageEvents {
    receive(text: string): void;
    /** The page's process has gone. */
    died(): void;
}

export interface PageLink {
    send(text: string): void;
    /** Makes a video readable to this page. Rejects with a `Refusal` when it is missing. */
    offer(name: string): Promise<VideoRef>;
    /** As base64. A link that hands its videos over as Blobs is never asked. */
    readRange?(name: string, start: number, end: number): Promise<string>;
    close(): void;
}

/** Loads a new analyser page: in a phone's web view, in an iframe, or in a browser driven by Node. */
export type Carrier = (events: PageEvents) => Promise<PageLink>;
