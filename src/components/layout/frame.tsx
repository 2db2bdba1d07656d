import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';

interface ColumnProps extends ViewProps {
    /** Lets a laptop use its width. */
    wide?: boolean;
}

interface BodyProps extends ColumnProps {
    title?: string;
    /** Fills the screen exactly, for content that scrolls by itself. */
    fixed?: boolean;
    /** Nothing lies between the body and the home bar. */
    last?: boolean;
}

const styles = StyleSheet.create((theme, rt) => ({
    page: {
        flex: 1,
        backgroundColor: theme.colors.page,
        paddingTop: rt.insets.top,
        paddingLeft: rt.insets.left,
        paddingRight: rt.insets.right,
    },
    column: (wide: boolean) => ({
        width: '100%',
        maxWidth: wide ? theme.size.wide : theme.size.column,
        alignSelf: 'center',
    }),
    body: { gap: theme.space(5), paddingHorizontal: theme.space(4) },
    fixed: { flex: 1 },
    scrolled: (last: boolean) => ({
        flexGrow: 1,
        paddingBottom: theme.space(6) + (last ? rt.insets.bottom : 0),
    }),
    title: { flexShrink: 0 },
    footer: (last: boolean) => ({
        gap: theme.space(2),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(3),
        paddingBottom: theme.space(4) + (last ? rt.insets.bottom : 0),
        backgroundColor: theme.colors.page,
    }),
}));

export const Column = ({ wide = false, style, ...rest }: ColumnProps) => (
    <View style={[styles.column(wide), style]} {...rest} />
);

export const Page = ({ header, wide, children }: ColumnProps & { header?: ReactNode }) => (
    <View style={styles.page}>
        <Column wide={wide}>{header}</Column>
        {children}
    </View>
);

export const Body = ({ title, fixed, last = false, wide, children }: BodyProps) => (
    <Column wide={wide} style={[styles.body, fixed ? styles.fixed : styles.scrolled(last)]}>
        {!!title && (
            <Text role="heading" variant="display" style={styles.title}>
                {title}
            </Text>
        )}
        {children}
    </Column>
);

export const Footer = ({ last = true, ...rest }: Omit<BodyProps, 'title' | 'fixed'>) => (
    <Column style={styles.footer(last)} {...rest} />
);
