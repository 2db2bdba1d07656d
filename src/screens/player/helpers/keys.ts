import type { KeyActions } from '../hooks/use-keys';
import { RATES, SKIP_SEC, type Playback } from './playback';

/** The keys that video players have in common. */
export const playbackKeys = (playback: Playback): KeyActions => ({
    ' ': playback.toggle,
    k: playback.toggle,
    arrowleft: () => playback.skip(-SKIP_SEC),
    arrowright: () => playback.skip(SKIP_SEC),
    j: () => playback.skip(-2 * SKIP_SEC),
    l: () => playback.skip(2 * SKIP_SEC),
    home: () => playback.seek(0),
    end: () => playback.freezeAt(Infinity),
    ',': () => playback.step(-1),
    '.': () => playback.step(1),
    ...Object.fromEntries(RATES.map((rate, index) => [index + 1, () => playback.setRate(rate)])),
});
