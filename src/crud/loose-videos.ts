import type { KeyValueStore, Videos } from '@/services/types';

import type { Analyses } from './analyses';
import { pack } from './stored';

const PREFIX = 'loose-video/';

/** Copies that may end up with no analysis, such as one in a form when the app is killed. */
export const openLooseVideos = (store: KeyValueStore, videos: Videos, analyses: Analyses) => ({
    mark: (name: string) => store.set(PREFIX + name, pack(true)),

    /** Removes the marked videos that no analysis uses. */
    sweep: async (except?: string) => {
        const names = store
            .keys()
            .filter((key) => key.startsWith(PREFIX))
            .map((key) => key.slice(PREFIX.length))
            .filter((name) => name !== except);
        for (const name of names) {
            const used = analyses.all().some(({ localVideo }) => localVideo?.name === name);
            if (!used) await videos.remove(name);
            store.remove(PREFIX + name);
        }
    },
});
