import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

/** A view's size, which is 0 by 0 until it is laid out, and the `onLayout` that measures it. */
export const useSize = () => {
    const [size, setSize] = useState<Size>({ width: 0, height: 0 });
    const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        // A browser measures a screen that lies under another as 0 wide.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    };
    return [size, onLayout] as const;
};
