import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';

import type { Analysis } from '@/crud/records';
import { pack, unpack } from '@/crud/stored';
import type { Note } from '@/hooks/use-notes';
import { useServices } from '@/hooks/use-services';

const DRAFT_FILE = 'note-draft.json';

const draftSchema = z.object({
    /** The note that is being edited, as it read when the edit began. */
    original: z.object({ id: z.string(), text: z.string() }).optional(),
    tSec: z.number(),
    text: z.string(),
});
export type NoteDraft = z.infer<typeof draftSchema>;

/** The note being written. It is kept as it is typed, and comes back if the app was closed on it. */
export const useNoteDraft = ({ id }: Analysis, notes: Note[]) => {
    const { files, onError } = useServices();
    const [inTurn] = useState(() => pLimit(1));
    const [{ draft, turn }, setWriting] = useState<{ draft?: NoteDraft; turn: number }>({
        turn: 0,
    });
    const begin = (next: NoteDraft) => setWriting({ draft: next, turn: turn + 1 });

    const resume = useEffectEvent((stored: string | null) => {
        const kept = unpack(draftSchema, stored);
        if (!kept || draft) return;
        const saved = notes.some(
            ({ tSec, text }) => tSec === kept.tSec && text === kept.text.trim(),
        );
        if (!saved) begin(kept);
    });

    useEffect(() => {
        files
            .of(id)
            .readText(DRAFT_FILE)
            .then((stored) => resume(stored), onError);
    }, [files, id, onError]);

    return {
        draft,
        turn,
        begin,
        keep: (text: string) =>
            inTurn(() => files.of(id).writeText(DRAFT_FILE, pack({ ...draft, text }))).catch(
                onError,
            ),
        forget: () => inTurn(() => files.of(id).remove(DRAFT_FILE)).catch(onError),
    };
};
