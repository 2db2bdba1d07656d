import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import type { DialogProps } from './dialog';

const FOCUSABLE = 'input, textarea, [tabindex="0"]';

/** The body of a sheet. It takes the focus, keeps Tab inside, and closes on Escape. */
export const Dialog = ({ onClose, ...rest }: DialogProps) => {
    const frame = useRef<HTMLDivElement>(null);
    const [opener] = useState(() => document.activeElement);

    const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
        const topmost = [...document.querySelectorAll('[role="dialog"]')].at(-1);
        if (!topmost || !frame.current?.contains(topmost)) return;
        if (event.key === 'Escape') onClose();
        if (event.key !== 'Tab') return;
        event.preventDefault();
        const stops = [...topmost.querySelectorAll<HTMLElement>(FOCUSABLE)];
        const at = stops.findIndex((stop) => stop === document.activeElement);
        stops.at((at + (event.shiftKey ? -1 : 1)) % stops.length)?.focus();
    });

    useEffect(() => {
        const field = frame.current?.querySelector<HTMLElement>('input, textarea');
        (field ?? frame.current)?.focus({ preventScroll: true });
        const listener = (event: KeyboardEvent) => onKeyDown(event);
        document.addEventListener('keydown', listener, true);
        return () => {
            document.removeEventListener('keydown', listener, true);
            const focusIsFree = document.activeElement === document.body;
            if (focusIsFree && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
        };
    }, [opener]);

    return (
        <div ref={frame} tabIndex={-1} style={{ outline: 'none' }}>
            <View role="dialog" aria-modal {...rest} />
        </div>
    );
};
