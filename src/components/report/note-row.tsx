import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatClock } from '~/contract/time';

import { Icon } from '../primitives/icon';
import { Row } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface NoteRowProps {
    note: { tSec: number; text: string; synced: boolean };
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
    unsent: { paddingTop: theme.space(4) },
    time: { flexShrink: 0 },
}));

const Unsent = () => {
    const { t } = useTranslation('components');
    return (
        <View accessible role="img" aria-label={t('unsent')} style={styles.unsent}>
            <Icon as={CloudOff} size={16} tone="muted" />
        </View>
    );
};

export const NoteRow = ({ note, trailing, onPress }: NoteRowProps) => (
    <Row gap={1} align="flex-start">
        <Touchable onPress={onPress} style={styles.note}>
            <Text variant="label" tone="accentText" tabular style={styles.time}>
                {formatClock(note.tSec)}
            </Text>
            <Text grow>{note.text}</Text>
        </Touchable>
        {!note.synced && <Unsent />}
        {trailing}
    </Row>
);
