import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore } from 'zustand';

import type { VideoFacts } from '~/analyser/protocol/analyser';
import { fromPlayerSec, toPlayerSec } from '~/analyser/protocol/player-time';
import { CHIP_PLAYBACK } from '~/contract/limits';
import { chipStartSec } from '~/contract/time';
import { clamp } from '~/engine/pose/geometry';

export const RATES = [CHIP_PLAYBACK.rate, 0.5, 1] as const;
export const SKIP_SEC = 5;

const TICK_SEC = 1 / 30;
/** A time that was rounded to just under a frame's start still names that frame. */
const FRAME_SLACK = 0.1;
/** Chromium can hang when a seek is turned back to the very time that it left, so targets differ. */
const NUDGE = { sec: 1e-5, steps: 20 };

/** Drives a player in the report's own time. Its ticking state is a store, apart from React's. */
export const createPlayback = (player: VideoPlayer, facts: VideoFacts) => {
    const state = createStore(() => ({ tSec: 0, playing: false, rate: 1, failed: false }));
    const lastFrameSec = facts.durationSec - 1 / facts.framesPerSec;
    // A player loses what it is told before its video has loaded, so until then only `state` changes.
    let loaded = false;
    // When the first frame comes late, Chromium's duration starts too short and grows with each seek.
    let cutShort: { tSec: number; duration: number } | null = null;

    let seeks = 0;
    const seek = (toSec: number) => {
        const tSec = clamp(toSec, 0, lastFrameSec);
        state.setState({ tSec });
        if (!loaded) return;
        const target = toPlayerSec(tSec, facts);
        const duration = facts.firstFrameSec > 0 ? player.duration : Infinity;
        cutShort = target > duration ? { tSec, duration } : null;
        seeks += 1;
        player.currentTime = target + NUDGE.sec * (seeks % NUDGE.steps);
    };

    const play = () => {
        if (state.getState().tSec >= lastFrameSec) seek(0);
        state.setState({ playing: true });
        if (loaded) player.play();
    };

    /** Returns the time of the frame that it stopped on. */
    const pause = (): number => {
        if (loaded && state.getState().playing) {
            player.pause();
            state.setState({ tSec: fromPlayerSec(player.currentTime, facts) });
        }
        state.setState({ playing: false });
        return state.getState().tSec;
    };

    const setRate = (rate: number) => {
        const { playing } = state.getState();
        state.setState({ rate });
        if (!loaded) return;
        player.muted = rate < 1;
        player.playbackRate = rate;
        // On iOS, setting a rate starts a paused video.
        if (!playing) player.pause();
    };

    // Playing comes before seeking: a browser rejects a play that is paused while it waits on a seek.
    const cue = ({ tSec, rate, playing }: { tSec: number; rate: number; playing: boolean }) => {
        state.setState({ playing });
        setRate(rate);
        if (playing) play();
        seek(tSec);
    };

    const onStatus = (status: VideoPlayerStatus) => {
        if (status === 'error') state.setState({ failed: true, playing: false });
        if (status !== 'readyToPlay' || loaded) return;
        loaded = true;
        cue(state.getState());
    };

    return {
        state,
        seek,
        pause,
        setRate,
        toggle: () => void (state.getState().playing ? pause() : play()),
        skip: (seconds: number) => seek(state.getState().tSec + seconds),
        step: (frames: number) => {
            const frame = Math.floor(pause() * facts.framesPerSec + FRAME_SLACK);
            seek((frame + frames) / facts.framesPerSec);
        },
        freezeAt: (tSec: number) => {
            pause();
            seek(tSec);
        },
        playChip: (tSec: number) =>
            cue({ tSec: chipStartSec(tSec), rate: CHIP_PLAYBACK.rate, playing: true }),
        /** Starts following the player, and returns the function that stops. */
        attach: () => {
            const listeners = [
                player.addListener('statusChange', ({ status }) => onStatus(status)),
                player.addListener('playingChange', ({ isPlaying }) => {
                    // Phones also report a wait for data as "not playing".
                    if (loaded && (isPlaying || player.status !== 'loading')) {
                        state.setState({ playing: isPlaying });
                    }
                }),
                player.addListener('playToEnd', () =>
                    state.setState({ playing: false, tSec: lastFrameSec }),
                ),
                player.addListener('timeUpdate', ({ currentTime }) => {
                    if (cutShort && player.duration > cutShort.duration) return seek(cutShort.tSec);
                    if (!loaded || !state.getState().playing) return;
                    state.setState({ tSec: fromPlayerSec(currentTime, facts) });
                }),
            ];
            player.timeUpdateEventInterval = TICK_SEC;
            onStatus(player.status);
            return () => {
                player.timeUpdateEventInterval = 0;
                listeners.forEach((listener) => listener.remove());
            };
        },
    };
};

export type Playback = ReturnType<typeof createPlayback>;
