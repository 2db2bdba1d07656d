import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSize, type Size } from '@/hooks/use-size';

interface StageProps {
    /** The picture's own size. Only its proportions matter. */
    picture: Size;
    style?: StyleProp<ViewStyle>;
    /** Drawn exactly over the picture, at the size that it is shown. */
    overlay?(size: Size): ReactNode;
    children: ReactNode;
}

export const FILL = { width: '100%', height: '100%' } as const;

const styles = StyleSheet.create((theme) => ({
    stage: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: theme.colors.stage,
    },
    layer: { position: 'absolute', inset: 0 },
    overlay: (width: number, height: number) => ({ width, height, pointerEvents: 'none' }),
}));

/** A black ground for a video or a still, which fits itself inside. */
export const Stage = ({ picture, style, overlay, children }: StageProps) => {
    const [room, onLayout] = useSize();
    const scale = Math.min(room.width / picture.width, room.height / picture.height);
    const [width, height] = [picture.width * scale, picture.height * scale];
    return (
        <View style={[styles.stage, style]} onLayout={onLayout}>
            <View style={styles.layer}>{children}</View>
            {scale > 0 && overlay && (
                <View style={styles.overlay(width, height)}>{overlay({ width, height })}</View>
            )}
        </View>
    );
};
