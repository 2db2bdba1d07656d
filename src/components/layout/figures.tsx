import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Figure } from '~/contract/report';
import { capitalised } from '~/engine/findings/words';

import { Text } from '../primitives/text';

const styles = StyleSheet.create((theme) => ({
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: theme.space(6),
        rowGap: theme.space(2),
    },
    figure: { maxWidth: '100%' },
}));

export const Figures = ({ figures, large }: { figures: readonly Figure[]; large?: boolean }) => (
    <View style={styles.figures}>
        {figures.map(({ value, label }) => (
            <View key={label} accessible style={styles.figure}>
                <Text variant={large ? 'title' : 'figure'}>{value}</Text>
                <Text variant="caption" tone="muted">
                    {capitalised(label)}
                </Text>
            </View>
        ))}
    </View>
);
