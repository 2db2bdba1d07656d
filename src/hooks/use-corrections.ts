import type { Analysis } from '@/crud/records';
import type { Correction, Setup } from '~/contract/setup';

import { useRevise } from './use-revise';
import { useSaving } from './use-saving';
import { useVideo } from './use-video';

export interface Corrections {
    setup: Setup;
    revise(change: Partial<Setup>): void;
    add(correction: Correction): void;
    undo(correction: Correction): void;
}

/** `null` where a report cannot be corrected: on another device, or with its video gone. */
export const useCorrections = (analysis: Analysis): Corrections | null => {
    const queueRevision = useRevise(analysis);
    const save = useSaving();
    const { revisable } = useVideo(analysis);
    const { setup } = analysis;
    if (!setup || !revisable) return null;
    const revise = (change: Partial<Setup>) => save(() => queueRevision(change));
    return {
        setup,
        revise,
        add: (correction) => revise({ corrections: [...setup.corrections, correction] }),
        undo: (correction) =>
            revise({ corrections: setup.corrections.filter((other) => other !== correction) }),
    };
};
