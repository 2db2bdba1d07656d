import { memoryTrack } from '~/analyser/protocol/memory-track';
import { KITS, stage } from '~/test/pose/stage';

import { createPasses } from './passes';
import { createWorkMeter } from './workload';

it.each([
    [60, []],
    [660, [165]],
])('after a first pass over %d s, frees the models at chunk %j', async (durationSec, expected) => {
    const { scans } = stage([{ kit: KITS.red, at: () => ({ x: 0.7 }) }], { durationSec });
    const requests = scans.map(({ startSec, endSec }) => ({ startSec, endSec }));
    const scan = jest.fn(async ({ startSec }) => scans[startSec / 4]);
    const freedAt = [];
    const tracker = { lanes: 2, scan, release: () => freedAt.push(scan.mock.calls.length) };
    const meter = createWorkMeter(requests, tracker, () => {});

    const summaries = await createPasses({ tracker, track: memoryTrack() }, meter).scan(requests);

    expect(freedAt).toEqual(expected);
    expect(scan).toHaveBeenCalledTimes(requests.length);
    expect(summaries.map(({ steps }) => steps[0].tSec)).toEqual(
        requests.map(({ startSec }) => startSec),
    );
});
