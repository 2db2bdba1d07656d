import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const styles = StyleSheet.create((theme) => ({
    line: { height: 1, backgroundColor: theme.colors.raised },
}));

/** Puts a hairline between its children. */
export const Divided = ({ children }: { children: ReactNode }) =>
    Children.toArray(children).flatMap((child, index) =>
        index === 0 ? [child] : [<View key={`line-${index}`} style={styles.line} />, child],
    );
