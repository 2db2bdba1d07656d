import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { formatClock } from '~/contract/time';

import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface NoteRowProps {
    note: { tSec: number; text: string };
    trailing?: ReactNode;
    onPress(): void;
}

const styles = StyleSheet.create((theme) => ({
    note: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: theme.space(3),
        paddingVertical: theme.space(3),
    },
    time: { flexShrink: 0 },
}));

export const NoteRow = ({ note, trailing, onPress }: NoteRowProps) => (
    <Row gap={1} align="flex-start">
        <Touchable onPress={onPress} style={styles.note}>
            <Text variant="label" tone="accentText" tabular style={styles.time}>
                {formatClock(note.tSec)}
            </Text>
            <Text grow>{note.text}</Text>
        </Touchable>
        {trailing}
    </Row>
);
