import type { Analysis } from '@/crud/records';
import type { Correction, FighterPick, Setup } from '~/contract/setup';

import { useRevise } from './use-revise';
import { useSaving } from './use-saving';
import { useVideo } from './use-video';

export interface Corrections {
    setup: Setup;
    revise(change: Partial<Setup>): void;
    follow(pick: FighterPick): void;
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
        // "Not my fighter" was said of the earlier pick, and could rule the new one out.
        follow: (pick) =>
            revise({
                pick,
                corrections: setup.corrections.filter(({ kind }) => kind !== 'not_my_fighter'),
            }),
        add: (correction) => revise({ corrections: [...setup.corrections, correction] }),
        undo: (correction) =>
            revise({ corrections: setup.corrections.filter((other) => other !== correction) }),
    };
};
