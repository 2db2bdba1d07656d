import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useSize } from '@/hooks/use-size';

import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { MoreTabs } from './more-tabs';

interface PageTabsProps<Key> {
    /** A dim tab has nothing to show, and still opens. */
    tabs: readonly { key: Key; label: string; dim?: boolean }[];
    active: Key;
    onSelect(key: Key): void;
}

const SLIDE_MS = 200;
/** No more than a tab's padding is out of view. */
const EDGE_SLACK = 8;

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
        paddingHorizontal: theme.space(2.5),
    },
}));

export const PageTabs = <Key extends string>({ tabs, active, onSelect }: PageTabsProps<Key>) => {
    const { theme } = useUnistyles();
    const scroller = useRef<ScrollView>(null);
    const [{ width }, onLayout] = useSize();
    const [content, onContentLayout] = useSize();
    const [scrolled, setScrolled] = useState(0);
    const [places, setPlaces] = useState<Partial<Record<Key, LayoutRectangle>>>({});
    const place = places[active];

    useEffect(() => {
        if (place) scroller.current?.scrollTo({ x: place.x + (place.width - width) / 2 });
    }, [place, width]);

    return (
        <View style={styles.pill}>
            <View style={styles.window} onLayout={onLayout}>
                <ScrollView
                    ref={scroller}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={16}
                    onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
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
                    <View role="tablist" style={styles.tabs} onLayout={onContentLayout}>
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
                {scrolled > EDGE_SLACK && (
                    <MoreTabs side="left" onPress={() => scroller.current?.scrollTo({ x: 0 })} />
                )}
                {width > 0 && content.width - width - scrolled > EDGE_SLACK && (
                    <MoreTabs side="right" onPress={() => scroller.current?.scrollToEnd()} />
                )}
            </View>
        </View>
    );
};
