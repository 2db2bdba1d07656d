import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { TextField } from '@/components/forms/text-field';
import { Sheet } from '@/components/overlays/sheet';
import { Stack } from '@/components/primitives/stack';
import type { Analysis } from '@/crud/records';
import { useConfirm } from '@/hooks/use-confirm';
import { useNotes } from '@/hooks/use-notes';
import { useToast } from '@/hooks/use-toast';
import { NOTE_TEXT_MAX } from '~/contract/limits';
import { NOTES_PER_ANALYSIS, noteTextSchema } from '~/contract/note';
import { countCharacters } from '~/contract/text';
import { formatClock } from '~/contract/time';

import type { NoteDraft } from '../hooks/use-note-draft';

interface NoteSheetProps {
    analysis: Analysis;
    draft: NoteDraft;
    onType(text: string): void;
    onDone(): void;
}

const formSchema = z.object({ text: noteTextSchema });

/** Opens as it mounts, and serves one draft. */
export const NoteSheet = ({ analysis, draft, onType, onDone }: NoteSheetProps) => {
    const { t } = useTranslation(['player', 'components']);
    const { notes, add, edit, remove } = useNotes(analysis);
    const confirm = useConfirm();
    const toast = useToast();
    const [open, setOpen] = useState(true);
    const { control, handleSubmit, getValues, setError } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { text: draft.text },
    });
    const note = notes.find(({ id }) => id === draft.original?.id);
    const time = formatClock(draft.tSec);
    const full = !note && notes.length >= NOTES_PER_ANALYSIS;
    const whyNotSaved = full
        ? t('note.full', { max: NOTES_PER_ANALYSIS })
        : t('components:notSaved');

    const finish = (change?: () => void) => {
        // A second tap can land while the sheet slides away.
        if (!open) return;
        try {
            if (change) change();
            setOpen(false);
            onDone();
        } catch {
            setError('text', { message: whyNotSaved });
        }
    };

    const save = handleSubmit(({ text }) =>
        finish(() => {
            // If another device changed the note meanwhile, both texts are kept.
            if (note && note.text === draft.original?.text) edit(note.id, text);
            else add(draft.tSec, text);
            toast(t('note.saved', { time }));
        }),
    );

    const askToClose = async () => {
        const untouched = getValues('text').trim() === (draft.original?.text ?? '');
        const question = {
            title: t('note.discardTitle'),
            message: t('note.discardDetail'),
            confirmLabel: t('note.discard'),
            cancelLabel: t('note.keepWriting'),
        };
        if (untouched || !open || (await confirm(question))) finish();
    };

    const askToDelete = async (id: string) => {
        const agreed = await confirm({
            title: t('note.deleteTitle'),
            message: t('note.deleteDetail'),
            confirmLabel: t('note.deleteConfirm'),
        });
        if (agreed) finish(() => remove(id));
    };

    return (
        <Sheet
            guarded
            seeThrough
            open={open}
            title={t('note.title', { time })}
            onClose={askToClose}
        >
            <Controller
                control={control}
                name="text"
                render={({ field, fieldState }) => (
                    <TextField
                        inSheet
                        multiline
                        autoFocus
                        label={t('note.label')}
                        placeholder={t('note.placeholder')}
                        value={field.value}
                        error={fieldState.error?.message}
                        hint={t('note.length', {
                            used: countCharacters(field.value),
                            max: NOTE_TEXT_MAX,
                        })}
                        onChangeText={(text) => {
                            field.onChange(text);
                            onType(text);
                        }}
                    />
                )}
            />
            <Stack gap={1}>
                <Button label={t('note.save')} onPress={() => save()} />
                {note && (
                    <Button
                        kind="quiet"
                        label={t('note.delete')}
                        onPress={() => askToDelete(note.id)}
                    />
                )}
            </Stack>
        </Sheet>
    );
};
