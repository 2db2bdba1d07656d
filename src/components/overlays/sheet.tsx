import {
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Header } from '../layout/header';
import { Dialog } from './dialog';

interface SheetProps {
    open: boolean;
    title: string;
    /** The title names the sheet for screen readers, and the content shows its own. */
    bare?: boolean;
    /** It holds unsaved work, so it cannot be dragged away and `onClose` may ask first. */
    guarded?: boolean;
    /** The user needs to see what lies behind it. */
    seeThrough?: boolean;
    onClose(): void;
    children: ReactNode;
}

const styles = StyleSheet.create((theme, rt) => ({
    scrim: (faint: boolean) => ({
        flex: 1,
        opacity: faint ? 0.3 : 1,
        backgroundColor: theme.colors.scrim,
    }),
    ground: {
        position: 'absolute',
        inset: 0,
        borderTopLeftRadius: theme.radius.card,
        borderTopRightRadius: theme.radius.card,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: theme.colors.raised,
        backgroundColor: theme.colors.page,
    },
    grabber: {
        alignSelf: 'center',
        width: theme.space(9),
        height: theme.space(1),
        marginTop: theme.space(2),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.line,
    },
    content: {
        gap: theme.space(4),
        paddingHorizontal: theme.space(4),
        paddingTop: theme.space(2),
        paddingBottom: theme.space(4) + rt.insets.bottom,
    },
}));

const Ground = (_: BottomSheetBackgroundProps) => <View style={styles.ground} />;

const Grabber = () => <View style={styles.grabber} />;

const Scrim = ({
    animatedIndex,
    style,
    faint,
    onPress,
}: BottomSheetBackdropProps & { faint: boolean; onPress(): void }) => {
    const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
    return (
        <Animated.View aria-hidden style={[style, fade]}>
            <Pressable tabIndex={-1} onPress={onPress} style={styles.scrim(faint)} />
        </Animated.View>
    );
};

export const Sheet = (props: SheetProps) => {
    const { open, title, bare, guarded, seeThrough = false, onClose, children } = props;
    const { theme, rt } = useUnistyles();
    const modal = useRef<BottomSheetModal>(null);
    const shown = useRef(false);

    useEffect(() => {
        if (open === shown.current) return;
        shown.current = open;
        if (!open) return modal.current?.dismiss();
        // A sheet rises only above the keyboard of its own field.
        Keyboard.dismiss();
        modal.current?.present();
    }, [open]);

    const onDraggedAway = () => {
        if (!shown.current) return;
        shown.current = false;
        onClose();
    };

    return (
        <BottomSheetModal
            ref={modal}
            stackBehavior="push"
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!guarded}
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            topInset={rt.insets.top + theme.space(4)}
            style={{ marginHorizontal: Math.max(0, (rt.screen.width - theme.size.sheet) / 2) }}
            backgroundComponent={Ground}
            handleComponent={Grabber}
            backdropComponent={(backdrop) => (
                <Scrim {...backdrop} faint={seeThrough} onPress={onClose} />
            )}
            onDismiss={onDraggedAway}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Dialog aria-label={title} onClose={onClose}>
                    {!bare && <Header title={title} onClose={onClose} />}
                    <View style={styles.content}>{children}</View>
                </Dialog>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
};
