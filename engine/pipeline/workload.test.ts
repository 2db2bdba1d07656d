import { scriptVideo } from '~/test/pose/scripted-video';
import { KITS, stage } from '~/test/pose/stage';

import { createWorkMeter } from './workload';

const REQUESTS = [0, 4, 8].map((startSec) => ({ startSec, endSec: startSec + 4 }));
/** Two chunks to scan, and a second pass over the 95% of steps on which a pair has the target. */
const LEAST_LEFT = 8 + 0.95 * 12;

it('expects less of the second pass where decoding takes most of the first', async () => {
    const chunk = await scriptVideo({ durationSec: 12, target: [] }).tracker.scan(REQUESTS[0]);
    const [mostlyDecoding, mostlyModels] = [0.1, 0.9].map((share) => {
        const report = jest.fn();
        const meter = createWorkMeter(REQUESTS, { modelShare: () => share }, report);
        meter.scanned(REQUESTS[0], chunk, true);
        return report.mock.lastCall[0].left;
    });
    expect(mostlyDecoding).toBeLessThan(mostlyModels);
    expect(mostlyDecoding).toBeGreaterThan(LEAST_LEFT);
});

it('has work left until the last part is measured', () => {
    const lefts = [];
    const meter = createWorkMeter(REQUESTS, {}, ({ left }) => lefts.push(left));
    const parts = [0, 6].map((startSec) => ({ startSec, endSec: startSec + 6 }));
    meter.plan([REQUESTS[0]], parts, { steps: [] });
    meter.finished('refine', REQUESTS[0], true);
    parts.forEach((part) => meter.finished('measure', part, true));
    expect(lefts.map((left) => left / lefts[0])).toEqual([1, 0.5, 0]);
});

it('expects no second pass over ground work', () => {
    const [standing, grounded] = ['guard', 'lying'].map((pose) => {
        const { scans } = stage(
            [0.7, 1.1].map((x) => ({ kit: KITS.red, at: () => ({ x, pose }) })),
        );
        const report = jest.fn();
        createWorkMeter(REQUESTS, {}, report).scanned(REQUESTS[0], scans[0], true);
        return report.mock.lastCall[0].left;
    });
    expect(grounded).toBeLessThan(8 + 1);
    expect(standing).toBeGreaterThan(LEAST_LEFT);
});
