import { use, useEffect } from 'react';
import { BackHandler, View, type ViewProps } from 'react-native';

import { CoverContext } from './cover';

export interface DialogProps extends ViewProps {
    onClose(): void;
}

/** The body of a sheet. Android's back button and VoiceOver's escape gesture close it. */
export const Dialog = ({ onClose, ...rest }: DialogProps) => {
    const cover = use(CoverContext);
    useEffect(() => {
        cover(1);
        return () => cover(-1);
    }, [cover]);

    useEffect(() => {
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => listener.remove();
    }, [onClose]);
    return <View role="dialog" onAccessibilityEscape={onClose} {...rest} />;
};
