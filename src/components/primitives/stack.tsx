import { View, type FlexStyle, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StackProps extends ViewProps {
    /** In units of 4 points. */
    gap?: number;
    grow?: boolean;
    align?: FlexStyle['alignItems'];
    justify?: FlexStyle['justifyContent'];
}

const styles = StyleSheet.create((theme) => ({
    stack: (gap: number, align: StackProps['align'], justify: StackProps['justify']) => ({
        gap: theme.space(gap),
        alignItems: align,
        justifyContent: justify,
    }),
    grow: { flex: 1 },
    row: { flexDirection: 'row' },
    wrap: { flexWrap: 'wrap' },
}));

export const Stack = ({
    gap = 0,
    grow,
    align = 'stretch',
    justify = 'flex-start',
    style,
    ...rest
}: StackProps) => (
    <View style={[styles.stack(gap, align, justify), grow && styles.grow, style]} {...rest} />
);

export const Row = ({
    wrap,
    align = 'center',
    style,
    ...rest
}: StackProps & { wrap?: boolean }) => (
    <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
);
