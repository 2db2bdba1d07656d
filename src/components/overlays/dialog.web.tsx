import { useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { View } from 'react-native';

import type { DialogProps } from './dialog';

const FOCUSABLE = 'input, textarea, [tabindex="0"]';

/** The body of a sheet. It takes the focus, keeps Tab inside, and closes on Escape. */
export const Dialog = ({ onClose, ...rest }: DialogProps) => {
    const frame = useRef<HTMLDivElement>(null);
    const [opener] = useState(() => document.activeElement);

    useEffect(() => {
        if (!frame.current?.contains(document.activeElement)) {
            frame.current?.focus({ preventScroll: true });
        }
        return () => {
            if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
        };
    }, [opener]);

    const onKeyDown = (event: KeyboardEvent<HTMLDivElement>) => {
        if (event.key === 'Escape') onClose();
        if (event.key !== 'Tab') return;
        event.preventDefault();
        const stops = [...event.currentTarget.querySelectorAll<HTMLElement>(FOCUSABLE)];
        const at = stops.findIndex((stop) => stop === document.activeElement);
        stops.at((at + (event.shiftKey ? -1 : 1)) % stops.length)?.focus();
    };

    return (
        <div ref={frame} tabIndex={-1} onKeyDownCapture={onKeyDown} style={{ outline: 'none' }}>
            <View role="dialog" aria-modal {...rest} />
        </div>
    );
};
