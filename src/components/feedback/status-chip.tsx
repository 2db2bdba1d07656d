import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColourRole } from '~/report/tokens';

import { Text } from '../primitives/text';

const KINDS = {
    neutral: { fill: 'raised', tone: 'text' },
    live: { fill: 'accent', tone: 'onAccent' },
    warning: { fill: 'raised', tone: 'warning' },
    danger: { fill: 'raised', tone: 'danger' },
    onAccent: { fill: 'onAccent', tone: 'onStage' },
} as const;

interface StatusChipProps {
    label: string;
    kind?: keyof typeof KINDS;
}

const styles = StyleSheet.create((theme) => ({
    chip: (fill: ColourRole) => ({
        flexShrink: 1,
        paddingHorizontal: theme.space(2.5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors[fill],
    }),
}));

export const StatusChip = ({ label, kind = 'neutral' }: StatusChipProps) => (
    <View style={styles.chip(KINDS[kind].fill)}>
        <Text variant="caption" tone={KINDS[kind].tone}>
            {label}
        </Text>
    </View>
);
