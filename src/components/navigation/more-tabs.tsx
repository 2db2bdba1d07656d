import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';

interface MoreTabsProps {
    side: 'left' | 'right';
    onPress(): void;
}

const styles = StyleSheet.create((theme) => ({
    edge: {
        position: 'absolute',
        height: '100%',
        width: theme.size.touch,
        justifyContent: 'center',
    },
    left: { left: 0, alignItems: 'flex-start' },
    right: { right: 0, alignItems: 'flex-end' },
}));

/** Shows that tabs go on past an edge. Keys and screen readers reach them without it. */
export const MoreTabs = ({ side, onPress }: MoreTabsProps) => {
    const { page } = useUnistyles().theme.colors;
    const outer = side === 'left' ? 0 : 1;
    return (
        <Touchable aria-hidden tabIndex={-1} onPress={onPress} style={[styles.edge, styles[side]]}>
            <LinearGradient
                colors={[page, page, `${page}00`]}
                start={[outer, 0]}
                end={[1 - outer, 0]}
                style={{ position: 'absolute', inset: 0 }}
            />
            <Icon as={side === 'left' ? ChevronLeft : ChevronRight} tone="muted" />
        </Touchable>
    );
};
