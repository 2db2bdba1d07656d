import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { Analysis } from '@/crud/records';
import { screenFor } from '@/helpers/paths';

import { AnalysisCard } from './analysis-card';

interface AnalysisRowProps {
    analysis: Analysis;
    onDelete(): void;
    onOptions(): void;
}

const styles = StyleSheet.create((theme) => ({
    row: { paddingBottom: theme.space(3) },
    action: { paddingLeft: theme.space(2) },
    bin: {
        flex: 1,
        width: theme.space(20),
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(1),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.dangerFill,
    },
}));

export const AnalysisRow = ({ analysis, onDelete, onOptions }: AnalysisRowProps) => {
    const { t } = useTranslation('library');
    const swipeable = useRef<SwipeableMethods>(null);
    /** A mouse that swipes a card also presses it. */
    const swiped = useRef(false);

    // The list reuses a row for another analysis, which must not come back swiped open.
    useEffect(() => {
        if (swiped.current) swipeable.current?.reset();
        swiped.current = false;
    }, [analysis.id]);

    const unlessSwiped = (press: () => void) => {
        if (!swiped.current) press();
    };

    return (
        <View style={styles.row}>
            <Swipeable
                ref={swipeable}
                overshootRight={false}
                onSwipeableOpenStartDrag={() => {
                    swiped.current = true;
                }}
                onSwipeableClose={() => {
                    swiped.current = false;
                }}
                // Screen readers and keyboards delete through the card's options instead.
                renderRightActions={() => (
                    <View aria-hidden style={styles.action}>
                        <Touchable
                            tabIndex={-1}
                            onPress={() => {
                                swipeable.current?.close();
                                onDelete();
                            }}
                            style={styles.bin}
                        >
                            <Icon as={Trash} tone="onDanger" />
                            <Text variant="caption" tone="onDanger">
                                {t('delete.confirm')}
                            </Text>
                        </Touchable>
                    </View>
                )}
            >
                <AnalysisCard
                    analysis={analysis}
                    onOpen={() => unlessSwiped(() => router.navigate(screenFor(analysis)))}
                    onOptions={() => unlessSwiped(onOptions)}
                />
            </Swipeable>
        </View>
    );
};
