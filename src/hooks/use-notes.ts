import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Analysis, NoteRecord } from '@/crud/records';

import { useWorkspace } from './use-workspace';

export type Note = NoteRecord & { synced: boolean };

/** In the order of the video. A change is saved on the device at once, or throws. */
export const useNotes = ({ id }: Analysis) => {
    const { rows, add, edit, remove } = useWorkspace().notes;
    const records = useStore(
        rows,
        useShallow((all) =>
            [...all.values()].filter((note) => note.analysisId === id && !note.deleted),
        ),
    );
    const notes: Note[] = records
        .map((note) => ({ ...note, synced: note.unsent === null }))
        .sort((a, b) => a.tSec - b.tSec || a.createdAt.localeCompare(b.createdAt));
    return { notes, add: (tSec: number, text: string) => add(id, tSec, text), edit, remove };
};
