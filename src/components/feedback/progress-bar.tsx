import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { clamp } from '~/engine/pose/geometry';

interface ProgressBarProps {
    /** 0 to 1. */
    value: number;
    label: string;
    onAccent?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    bar: { height: theme.space(2), borderRadius: theme.radius.pill, overflow: 'hidden' },
    track: (onAccent: boolean) => ({
        position: 'absolute',
        inset: 0,
        opacity: 0.16,
        backgroundColor: onAccent ? theme.colors.onAccent : theme.colors.text,
    }),
    done: (onAccent: boolean, percent: number) => ({
        width: `${percent}%`,
        height: '100%',
        borderRadius: theme.radius.pill,
        backgroundColor: onAccent ? theme.colors.onAccent : theme.colors.accent,
    }),
}));

export const ProgressBar = ({ value, label, onAccent = false }: ProgressBarProps) => {
    const percent = Math.round(clamp(value) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.bar}
        >
            <View style={styles.track(onAccent)} />
            <View style={styles.done(onAccent, percent)} />
        </View>
    );
};
