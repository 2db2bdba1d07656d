import { useState } from 'react';
import { z } from 'zod';

import type { Analysis } from '@/crud/records';
import { pack, unpack } from '@/crud/stored';
import { useServices } from '@/hooks/use-services';

const draftSchema = z.object({ noteId: z.string().optional(), tSec: z.number(), text: z.string() });
export type NoteDraft = z.infer<typeof draftSchema>;

/** The note being written. It is kept as it is typed, and comes back if the app was closed on it. */
export const useNoteDraft = ({ id }: Analysis) => {
    const { openStore, onError } = useServices();
    const [store] = useState(() => openStore('note-drafts'));
    const [{ draft, turn }, setWriting] = useState(() => ({
        draft: unpack(draftSchema, store.get(id)),
        turn: 0,
    }));
    return {
        draft,
        turn,
        begin: (next: NoteDraft) => setWriting({ draft: next, turn: turn + 1 }),
        keep: (text: string) => {
            try {
                store.set(id, pack({ ...draft, text }));
            } catch (error) {
                onError(error);
            }
        },
        forget: () => store.remove(id),
    };
};
