import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { NoteRow } from '@/components/report/note-row';
import type { Note } from '@/hooks/use-notes';
import { formatClock } from '~/contract/time';
import { WORDS } from '~/report/labels';

interface NoteListProps {
    notes: Note[];
    /** Scrolls away above the notes. */
    children: ReactNode;
    onSeek(tSec: number): void;
    onEdit(note: Note): void;
}

const styles = StyleSheet.create((theme, rt) => ({
    head: { paddingHorizontal: theme.space(4), paddingBottom: theme.space(2) },
    row: {
        marginLeft: theme.space(4),
        paddingRight: theme.space(2),
        borderTopWidth: 1,
        borderTopColor: theme.colors.raised,
    },
    foot: { height: theme.space(6) + rt.insets.bottom },
}));

export const NoteList = ({ notes, children, onSeek, onEdit }: NoteListProps) => {
    const { t } = useTranslation('player');
    return (
        <FlashList
            data={notes}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
                <Stack gap={4} style={styles.head}>
                    {children}
                    <Stack gap={1}>
                        <Text role="heading" variant="heading">
                            {WORDS.notes}
                        </Text>
                        {notes.length === 0 && (
                            <Text variant="small" tone="muted">
                                {t('note.none')}
                            </Text>
                        )}
                    </Stack>
                </Stack>
            }
            ListFooterComponent={<View style={styles.foot} />}
            renderItem={({ item }) => (
                <View style={styles.row}>
                    <NoteRow
                        note={item}
                        onPress={() => onSeek(item.tSec)}
                        trailing={
                            <IconButton
                                kind="bare"
                                icon={Pencil}
                                label={t('note.edit', { time: formatClock(item.tSec) })}
                                onPress={() => onEdit(item)}
                            />
                        }
                    />
                </View>
            )}
        />
    );
};
