import type { Analyser } from '~/analyser/protocol/analyser';
import { checkSize } from '~/analyser/protocol/refusal';

import type { Candidate, VideoStore } from './platform-parts';
import type { KeptVideo, Videos } from './types';

/** A video is kept only once it has passed every check, and a refused one leaves nothing behind. */
export const createVideos = (
    { fromGallery, fromSample, ...kept }: VideoStore,
    analyser: Pick<Analyser<string>, 'inspect'>,
): Omit<Videos, 'openSettings'> => {
    const admit = async (candidate: Candidate): Promise<KeptVideo> => {
        try {
            checkSize(candidate.sizeBytes);
            const facts = await analyser.inspect(candidate.name);
            return { name: await candidate.keep(), label: candidate.label, facts };
        } catch (error) {
            candidate.discard();
            throw error;
        }
    };

    return {
        ...kept,
        pick: async () => {
            const choice = await fromGallery();
            if (typeof choice === 'string') return { kind: choice };
            return { kind: 'picked', video: await admit(choice) };
        },
        importSample: async () => admit(await fromSample()),
    };
};
