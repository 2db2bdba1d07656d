import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../primitives/icon';
import { Spinner } from '../primitives/spinner';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { Divided } from './divided';

export interface ListRowProps {
    icon?: LucideIcon;
    label: string;
    detail?: string;
    value?: string;
    trailing?: ReactNode;
    danger?: boolean;
    busy?: boolean;
    disabled?: boolean;
    /** Makes the row a switch. */
    checked?: boolean;
    onPress?(): void;
}

const styles = StyleSheet.create((theme) => ({
    group: {
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        minHeight: theme.size.control,
        paddingVertical: theme.space(3),
    },
    tile: {
        padding: theme.space(2),
        borderRadius: theme.radius.icon,
        backgroundColor: theme.colors.raised,
    },
    words: { flexGrow: 1, flexShrink: 1 },
    value: { maxWidth: '55%', textAlign: 'right' },
}));

export const RowGroup = ({ children }: { children: ReactNode }) => (
    <View style={styles.group}>
        <Divided>{children}</Divided>
    </View>
);

export const ListRow = (props: ListRowProps) => {
    const { icon, label, detail, value, trailing, danger, busy, disabled, checked, onPress } =
        props;
    const tone = danger ? 'danger' : 'text';
    const chevron = onPress && !danger && <Icon as={ChevronRight} tone="muted" />;
    const content = (
        <>
            {icon && (
                <View style={styles.tile}>
                    <Icon as={icon} size={16} tone={tone} />
                </View>
            )}
            <View style={styles.words}>
                <Text variant="bodyStrong" tone={tone}>
                    {label}
                </Text>
                {!!detail && (
                    <Text variant="small" tone="muted">
                        {detail}
                    </Text>
                )}
            </View>
            {!!value && (
                <Text variant="small" tone="muted" style={styles.value}>
                    {value}
                </Text>
            )}
            {busy ? <Spinner /> : (trailing ?? chevron)}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable
            role={checked === undefined ? 'button' : 'switch'}
            aria-checked={checked}
            aria-busy={busy}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
};
