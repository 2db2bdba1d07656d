import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ListRow, type ListRowProps } from '../layout/list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'detail' | 'disabled'> {
    value: boolean;
    onChange(value: boolean): void;
}

const styles = StyleSheet.create((theme) => ({
    track: (on: boolean) => ({
        width: theme.space(12),
        padding: 3,
        alignItems: on ? 'flex-end' : 'flex-start',
        borderRadius: theme.radius.pill,
        backgroundColor: on ? theme.colors.accent : theme.colors.faint,
    }),
    thumb: {
        width: theme.space(5.5),
        height: theme.space(5.5),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.onStage,
    },
}));

/** The whole row is the switch, so that a thumb cannot miss it. */
export const SwitchRow = ({ value, onChange, ...row }: SwitchRowProps) => (
    <ListRow
        {...row}
        checked={value}
        onPress={() => onChange(!value)}
        trailing={
            <View style={styles.track(value)}>
                <View style={styles.thumb} />
            </View>
        }
    />
);
