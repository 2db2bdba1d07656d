import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface PageTabsProps<Key> {
    /** A dim tab has nothing to show, and still opens. */
    tabs: readonly { key: Key; label: string; dim?: boolean }[];
    active: Key;
    onSelect(key: Key): void;
}

const SLIDE_MS = 200;

const styles = StyleSheet.create((theme) => ({
    pill: {
        padding: 3,
        borderWidth: 1,
        borderColor: theme.colors.line,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.page,
    },
    window: { borderRadius: theme.radius.pill, overflow: 'hidden' },
    tabs: { flexDirection: 'row', flexGrow: 1 },
    tab: {
        flexGrow: 1,
        minHeight: theme.size.touch,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: theme.space(4),
    },
}));

export const PageTabs = <Key extends string>({ tabs, active, onSelect }: PageTabsProps<Key>) => {
    const { theme } = useUnistyles();
    const scroller = useRef<ScrollView>(null);
    const [width, setWidth] = useState(0);
    const [places, setPlaces] = useState<Partial<Record<Key, LayoutRectangle>>>({});
    const place = places[active];

    useEffect(() => {
        if (place) scroller.current?.scrollTo({ x: place.x + (place.width - width) / 2 });
    }, [place, width]);

    return (
        <View style={styles.pill}>
            <View
                style={styles.window}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            >
                <ScrollView
                    ref={scroller}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    contentContainerStyle={{ flexGrow: 1 }}
                >
                    {place && (
                        <Animated.View
                            style={{
                                position: 'absolute',
                                left: place.x,
                                width: place.width,
                                height: place.height,
                                borderRadius: theme.radius.pill,
                                backgroundColor: theme.colors.inverse,
                                transitionProperty: ['left', 'width'],
                                transitionDuration: SLIDE_MS,
                            }}
                        />
                    )}
                    <View role="tablist" style={styles.tabs}>
                        {tabs.map(({ key, label, dim }) => (
                            <Touchable
                                key={key}
                                role="tab"
                                aria-selected={key === active}
                                onPress={() => onSelect(key)}
                                onLayout={({ nativeEvent: { layout } }) =>
                                    setPlaces((known) => ({ ...known, [key]: layout }))
                                }
                                style={styles.tab}
                            >
                                <Text
                                    variant="label"
                                    tone={key === active ? 'onInverse' : dim ? 'muted' : 'text'}
                                >
                                    {label}
                                </Text>
                            </Touchable>
                        ))}
                    </View>
                </ScrollView>
            </View>
        </View>
    );
};
