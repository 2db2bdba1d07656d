import { useVideoPlayer } from 'expo-video';
import { useLayoutEffect, useState } from 'react';

import type { VideoFacts } from '~/analyser/protocol/analyser';

import { createPlayback } from '../helpers/playback';

export interface Cue {
    tSec?: number;
    /** Plays as a time chip does. Otherwise the video waits at `tSec`. */
    slow?: boolean;
}

/** For one video. The caller is keyed by `uri`. */
export const usePlayback = (uri: string | null, facts: VideoFacts, { tSec = 0, slow }: Cue) => {
    const player = useVideoPlayer(uri);
    const [playback] = useState(() => createPlayback(player, facts));

    // A layout effect is cleaned up before expo-video releases the player, which then throws on use.
    useLayoutEffect(() => playback.attach(), [playback]);

    useLayoutEffect(() => {
        if (slow) playback.playChip(tSec);
        else playback.seek(tSec);
    }, [playback, tSec, slow]);

    return { player, playback };
};
