import { createFakePlayer } from '~/test/phone/fake-player';

import { createPlayback } from './playback';

const start = ({ loaded = true, ...facts } = {}) => {
    const player = createFakePlayer();
    const playback = createPlayback(player, {
        durationSec: 120,
        framesPerSec: 30,
        firstFrameSec: 0,
        ...facts,
    });
    const detach = playback.attach();
    if (loaded) player.become('readyToPlay');
    return { player, playback, detach };
};

test('a chip that is tapped before the video loads plays from 2 s before, slowly and silently', () => {
    const { player, playback } = start({ loaded: false, firstFrameSec: 10 });
    playback.playChip(83);
    player.emit('timeUpdate', { currentTime: 0 });
    player.become('readyToPlay');
    expect(player.currentTime).toBeCloseTo(91);
    expect(player).toMatchObject({ playbackRate: 0.25, playing: true, muted: true });
});

test('a chip near the start plays from the start', () => {
    const { player, playback } = start();
    playback.seek(50);
    playback.playChip(1);
    expect(player.currentTime).toBeCloseTo(0);
});

test('a paused video stays paused through loading and a change of speed', () => {
    const { player, playback } = start();
    playback.setRate(0.5);
    expect([player.playing, playback.state.getState().playing]).toEqual([false, false]);
});

test('a pause gives the player’s own time, not the last tick', () => {
    const { player, playback } = start();
    playback.toggle();
    player.emit('timeUpdate', { currentTime: 82.9 });
    player.currentTime = 83;
    expect(playback.pause()).toBe(83);
});

test('each step is one frame, also late in a long video at 29.97 frames a second', () => {
    const framesPerSec = 30_000 / 1001;
    const { player, playback } = start({ durationSec: 10_800, framesPerSec });
    playback.seek(300_000.5 / framesPerSec);
    const frames = [1, 1, 1, -1, -1, -1, -1].map((by) => {
        playback.step(by);
        return Math.floor(player.currentTime * framesPerSec) - 300_000;
    });
    expect(frames).toEqual([1, 2, 3, 2, 1, 0, -1]);
});

test('a seek that the player cut short is made again once its duration has grown', () => {
    const { player, playback } = start({ firstFrameSec: 60 });
    player.duration = 120;
    playback.seek(100);
    Object.assign(player, { currentTime: 120, duration: 180 });
    player.emit('timeUpdate', { currentTime: 120 });
    expect(player.currentTime).toBeCloseTo(160);
});

test('play at the end starts again', () => {
    const { player, playback } = start();
    player.currentTime = 120;
    player.emit('playToEnd');
    playback.toggle();
    expect(player.currentTime).toBeCloseTo(0);
    expect(player.playing).toBe(true);
});

test('a video that cannot play is reported, and leaving stops the ticks', () => {
    const { player, playback, detach } = start({ loaded: false });
    player.become('error');
    expect(playback.state.getState().failed).toBe(true);
    detach();
    expect(player.timeUpdateEventInterval).toBe(0);
});

test('stepping away and back reaches the same frame at a slightly different time', () => {
    const { player, playback } = start();
    const [there, , back] = [1, 1, -1].map((by) => {
        playback.step(by);
        return player.currentTime;
    });
    expect(back).not.toBe(there);
    expect(back).toBeCloseTo(there, 3);
});
