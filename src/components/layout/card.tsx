import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '../primitives/touchable';

interface CardProps extends ViewProps {
    kind?: 'surface' | 'accent' | 'outline';
    onPress?(): void;
}

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.space(3), padding: theme.space(5), borderRadius: theme.radius.card },
    surface: { backgroundColor: theme.colors.surface },
    accent: { backgroundColor: theme.colors.accent },
    outline: { borderWidth: 1, borderColor: theme.colors.line },
}));

export const Card = ({ kind = 'surface', onPress, style, ...rest }: CardProps) =>
    onPress ? (
        <Touchable onPress={onPress} style={[styles.card, styles[kind], style]} {...rest} />
    ) : (
        <View style={[styles.card, styles[kind], style]} {...rest} />
    );
