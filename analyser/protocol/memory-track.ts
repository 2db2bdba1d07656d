import type { TrackStore } from '~/engine/track/store';

/** For an analysis that will be neither resumed nor corrected. */
export const memoryTrack = (): TrackStore => {
    const pieces = new Map<string, Uint8Array>();
    return {
        read: async (name) => pieces.get(name) ?? null,
        write: async (name, bytes) => void pieces.set(name, bytes),
    };
};
