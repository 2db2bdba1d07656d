import { useEffect, useEffectEvent } from 'react';

import type { KeyActions } from './use-keys';

export const HAS_KEYS = true;

export const useKeys = (actions: KeyActions): void => {
    const act = useEffectEvent((event: KeyboardEvent) => {
        const action = actions[event.key.toLowerCase()];
        if (!action || event.metaKey || event.ctrlKey || event.altKey) return;
        if (document.querySelector('[role="dialog"]')) return;
        event.preventDefault();
        event.stopPropagation();
        action();
    });

    useEffect(() => {
        // Space belongs to a control that was reached by Tab, and not to one that was just clicked.
        let tabbing = false;
        const listening = new AbortController();
        const options = { capture: true, signal: listening.signal };
        const onKeyDown = (event: KeyboardEvent) => {
            if (event.key === 'Tab') tabbing = true;
            if (!(tabbing && event.key === ' ')) act(event);
        };
        window.addEventListener('keydown', onKeyDown, options);
        window.addEventListener('pointerdown', () => (tabbing = false), options);
        return () => listening.abort();
    }, []);
};
