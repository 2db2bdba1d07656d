import { leastIndex } from 'd3-array';
import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { Finding } from '~/contract/report';

import type { Playback } from '../helpers/playback';

export interface Examples {
    finding: Finding;
    index: number;
    tSec: number;
    /** Plays the example this many places on, in the order of the chips. 0 plays this one again. */
    move(places: number): void;
}

export const useExamples = (
    finding: Finding | undefined,
    firstSec: number,
    playback: Playback,
): Examples | null => {
    const { haptics } = useServices();
    const [chosenSec, setChosenSec] = useState(firstSec);
    if (!finding?.timestamps.length) return null;

    const { timestamps } = finding;
    const index = leastIndex(timestamps, (tSec) => Math.abs(tSec - chosenSec)) ?? 0;
    const move = (places: number) => {
        const tSec = timestamps[index + places];
        if (tSec === undefined) return;
        haptics.tap();
        setChosenSec(tSec);
        playback.playChip(tSec);
    };
    return { finding, index, tSec: timestamps[index], move };
};
