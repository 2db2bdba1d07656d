import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Section } from '@/components/layout/section';
import { NoteRow } from '@/components/report/note-row';
import { useNotes } from '@/hooks/use-notes';
import { WORDS } from '~/report/labels';

import { useOpenPlayer, useOpenReport } from '../hooks/use-open-report';

/** The Player lists them all. */
const FIRST_NOTES = 5;

export const NotesPreview = () => {
    const { t } = useTranslation('report');
    const { notes } = useNotes(useOpenReport().analysis);
    const { openAt } = useOpenPlayer();
    return (
        <Section title={WORDS.notes}>
            <RowGroup>
                {notes.slice(0, FIRST_NOTES).map((note) => (
                    <NoteRow key={note.id} note={note} onPress={() => openAt(note.tSec)} />
                ))}
                <ListRow
                    icon={Play}
                    label={
                        notes.length > FIRST_NOTES
                            ? t('allNotes', { total: notes.length })
                            : t('watch')
                    }
                    onPress={() => openAt()}
                />
            </RowGroup>
        </Section>
    );
};
