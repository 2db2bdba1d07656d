import { groups } from 'd3-array';

import { KEY_FRAME_LIMITS } from '~/contract/limits';
import type { Report } from '~/contract/report';

/** The first chip of each tab's leading finding, then of the next in each tab, up to the limit. */
export const chooseKeyFrameTimes = ({ findings }: Report): number[] => {
    const shown = findings.filter(({ timestamps }) => timestamps.length > 0);
    const times = groups(shown, ({ aspect }) => aspect)
        .flatMap(([, inTab]) =>
            inTab.map(({ timestamps }, place) => ({ place, tSec: timestamps[0] })),
        )
        .sort((a, b) => a.place - b.place)
        .map(({ tSec }) => tSec);
    return [...new Set(times)].slice(0, KEY_FRAME_LIMITS.count);
};
