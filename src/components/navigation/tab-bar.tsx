import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface TabBarProps<Key> {
    tabs: readonly { key: Key; label: string; icon: LucideIcon }[];
    active: Key;
    onSelect(key: Key): void;
}

const styles = StyleSheet.create((theme, rt) => ({
    ground: { backgroundColor: theme.colors.page },
    bar: {
        flexDirection: 'row',
        width: '100%',
        maxWidth: theme.size.column,
        alignSelf: 'center',
        paddingBottom: rt.insets.bottom,
        borderTopLeftRadius: theme.radius.tile,
        borderTopRightRadius: theme.radius.tile,
        backgroundColor: theme.colors.surface,
    },
    tab: {
        flex: 1,
        minHeight: theme.space(16),
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(1),
    },
}));

export const TabBar = <Key extends string>({ tabs, active, onSelect }: TabBarProps<Key>) => (
    <View style={styles.ground}>
        <View role="tablist" style={styles.bar}>
            {tabs.map(({ key, label, icon }) => (
                <Touchable
                    key={key}
                    role="tab"
                    aria-selected={key === active}
                    onPress={() => onSelect(key)}
                    style={styles.tab}
                >
                    <Icon as={icon} tone={key === active ? 'accentText' : 'muted'} />
                    <Text variant="caption" tone={key === active ? 'text' : 'muted'}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    </View>
);
