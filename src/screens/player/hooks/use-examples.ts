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

/** The finding that is being watched, if any, and how to start on another. */
export const useExamples = (
    findings: Finding[],
    first: { findingId?: string; tSec?: number },
    playback: Playback,
) => {
    const { haptics } = useServices();
    const [{ findingId, tSec: chosenSec = 0 }, choose] = useState(first);

    const watch = ({ id }: Finding, tSec: number | undefined) => {
        if (tSec === undefined) return;
        haptics.tap();
        choose({ findingId: id, tSec });
        playback.playChip(tSec);
    };

    const finding = findings.find(({ id }) => id === findingId);
    if (!finding?.timestamps.length) return { examples: null, watch };
    const { timestamps } = finding;
    const index = leastIndex(timestamps, (tSec) => Math.abs(tSec - chosenSec)) ?? 0;
    const examples: Examples = {
        finding,
        index,
        tSec: timestamps[index],
        move: (places) => watch(finding, timestamps[index + places]),
    };
    return { examples, watch };
};
