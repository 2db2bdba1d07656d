import { EventEmitter } from 'node:events';

/** As much of expo-video's player as the app uses, with iOS's habit of playing when given a rate. */
export const createFakePlayer = () => {
    const events = new EventEmitter();
    let rate = 1;
    return {
        status: 'loading',
        currentTime: 0,
        duration: Infinity,
        playing: false,
        muted: false,
        timeUpdateEventInterval: 0,
        get playbackRate() {
            return rate;
        },
        set playbackRate(next: number) {
            rate = next;
            this.play();
        },
        play() {
            this.playing = true;
            events.emit('playingChange', { isPlaying: true });
        },
        pause() {
            this.playing = false;
            events.emit('playingChange', { isPlaying: false });
        },
        addListener(name: string, listener: (event: unknown) => void) {
            events.on(name, listener);
            return { remove: () => events.off(name, listener) };
        },
        become(status: string) {
            this.status = status;
            events.emit('statusChange', { status });
        },
        emit: (name: string, event?: unknown) => events.emit(name, event),
    };
};
