import { range } from 'd3-array';
import fc from 'fast-check';

import { SETUP } from '~/test/device/scripted-analyser';
import { setUpDevices } from '~/test/device/suite';

const SLOW_TEST_MS = 300_000;
const STEPS_BETWEEN_KILLS = 10;
const FAULTS = ['timeout', 'lost_reply', 'arrives_late', 500, 503, 408, 429, 401];
const ROUNDS = { firstBellSec: 0, roundSec: 35, restSec: 5 };

const newDevice = setUpDevices();
let undisturbed;

/** A coach's evening: two analyses, one of them deleted, with notes and a correction on the way. */
const spendAnEvening = async (trouble) => {
    const app = await newDevice();
    Object.assign(app.settings, trouble);
    const noteAt = (notes, tSec) => notes.all().find((note) => note.tSec === tSec).id;

    const id = await app.start();
    await app.act(({ notes }) => [1, 2, 3].forEach((tSec) => notes.add(id, tSec, `note ${tSec}`)));
    await app.until(({ analyses }) => analyses.get(id).pulledVersion !== null);
    await app.act(({ notes, analyses }) => {
        notes.edit(noteAt(notes, 1), 'edited');
        notes.remove(noteAt(notes, 2));
        analyses.setHidden(id, 'stance.main', true);
    });
    await app.untilStatus(id, 'ready');
    await app.act(({ notes, analyses }) => {
        analyses.analyse(id, { ...SETUP, rounds: ROUNDS });
        notes.edit(noteAt(notes, 1), 'edited twice');
    });
    const mistake = await app.start();
    await app.until(({ analyses }) => analyses.get(mistake).pulledVersion !== null);
    await app.act(({ analyses }) => analyses.remove(mistake));
    await app.untilStatus(id, 'ready');
    await app.sync();

    Object.assign(app.settings, { faults: () => undefined, killsNow: () => false });
    const { analyses, notes, loadReport } = await app.open();
    const { call } = app.server;
    const params = { id };
    const texts = (all) => all.flatMap((note) => (note.deleted ? [] : note.text)).sort();
    const { report, hiddenFindingIds } = await call('getAnalysis', { params });
    const outcome = {
        device: {
            kept: await loadReport(id),
            notes: texts(notes.all()),
            analyses: analyses.all().length,
            videos: [...app.disk.keys()].filter((path) => path.startsWith('videos/')).length,
            errors: app.errors,
        },
        server: {
            report,
            hiddenFindingIds,
            keyFrames: await call('getKeyFrames', { params }),
            notes: texts((await call('listNotes', { params })).notes),
            analyses: (await call('listAnalyses', {})).analyses.length,
        },
    };
    app.kill();
    return outcome;
};

const killAtSteps = (steps) => {
    let step = 0;
    return () => steps.includes(step++);
};

beforeAll(async () => {
    let steps = 0;
    const outcome = await spendAnEvening({ killsNow: () => void steps++ });
    undisturbed = { outcome, steps };
});

test('an undisturbed run leaves the same report and notes on the device and the server', () => {
    const { device, server } = undisturbed.outcome;
    const notes = ['edited twice', 'note 3'];
    expect(device).toMatchObject({ notes, analyses: 1, videos: 1, errors: [] });
    expect(server).toMatchObject({ notes, analyses: 1, hiddenFindingIds: ['stance.main'] });
    expect(device.kept).toMatchObject({ revision: 2, preview: false, report: server.report });
    expect(server.report.phases.map(({ label }) => label)).toEqual([1, 2]);
    expect(server.report.reliability).not.toBe('not_assessed');
});

// A step is a write or a request. Each run is killed again and again, and each at other steps.
test.each(range(STEPS_BETWEEN_KILLS))('kills from step %i on change nothing', async (first) => {
    const steps = range(first, 2 * undisturbed.steps, STEPS_BETWEEN_KILLS);
    const outcome = await spendAnEvening({ killsNow: killAtSteps(steps) });
    expect(outcome).toEqual(undisturbed.outcome);
});

test(
    'kills, timeouts, lost and late replies, 5xx, 429 and 401 together change nothing',
    () =>
        fc.assert(
            fc.asyncProperty(
                fc.array(fc.option(fc.constantFrom(...FAULTS), { nil: undefined, freq: 2 }), {
                    minLength: 40,
                    maxLength: 40,
                }),
                fc.array(fc.nat(undisturbed.steps), { maxLength: 3 }),
                async (faults, kills) => {
                    let request = 0;
                    const outcome = await spendAnEvening({
                        faults: () => faults[request++],
                        killsNow: killAtSteps(kills),
                    });
                    expect(outcome).toEqual(undisturbed.outcome);
                },
            ),
            { seed: 8, numRuns: 10, endOnFailure: true, unbiased: true },
        ),
    SLOW_TEST_MS,
);
