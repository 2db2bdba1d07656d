import { useEffect } from 'react';
import { BackHandler, View, type ViewProps } from 'react-native';

export interface DialogProps extends ViewProps {
    onClose(): void;
}

/** The body of a sheet. Android's back button and VoiceOver's escape gesture close it. */
export const Dialog = ({ onClose, ...rest }: DialogProps) => {
    useEffect(() => {
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => listener.remove();
    }, [onClose]);
    return <View role="dialog" aria-modal onAccessibilityEscape={onClose} {...rest} />;
};
