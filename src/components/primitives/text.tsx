import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColourRole, TypeVariant } from '~/report/tokens';

import { typeStyle } from './fonts';

interface TextProps extends NativeTextProps {
    variant?: TypeVariant;
    tone?: ColourRole;
    center?: boolean;
    /** Takes the rest of a row. */
    grow?: boolean;
    /** Digits of one width, for clocks and columns. */
    tabular?: boolean;
}

const LARGEST_SCALE = 2;

const HEADING_LEVELS: Partial<Record<TypeVariant, number>> = {
    display: 1,
    figure: 1,
    title: 2,
    heading: 2,
};

const styles = StyleSheet.create((theme) => ({
    text: (variant: TypeVariant, tone: ColourRole) => ({
        ...typeStyle(variant),
        color: theme.colors[tone],
        flexShrink: 1,
    }),
    center: { textAlign: 'center' },
    grow: { flex: 1 },
    tabular: { fontVariant: ['tabular-nums'], _web: { fontVariant: 'tabular-nums' } },
}));

export const Text = ({
    variant = 'body',
    tone = 'text',
    center,
    grow,
    tabular,
    style,
    ...rest
}: TextProps) => (
    <NativeText
        maxFontSizeMultiplier={LARGEST_SCALE}
        aria-level={rest.role === 'heading' ? (HEADING_LEVELS[variant] ?? 3) : undefined}
        style={[
            styles.text(variant, tone),
            center && styles.center,
            grow && styles.grow,
            tabular && styles.tabular,
            style,
        ]}
        {...rest}
    />
);
