import { range } from 'd3-array';

import { memoryTrack } from '~/analyser/protocol/memory-track';
import { repeat } from '~/test/bouts/script';
import { recordTracker, replayTracker } from '~/test/pose/replay-tracker';
import { scriptVideo } from '~/test/pose/scripted-video';

import { decodePiece, encodePiece } from '../track/codec';
import { readPiece } from '../track/keep';
import { readMomentPage } from '../track/kept-moments';
import { analyseFight } from './analyse-fight';

const DURATION_SEC = 36;
const CHUNKS = 2 * 9;

const video = scriptVideo({
    durationSec: DURATION_SEC,
    target: [
        { at: 22.5, lead: 'low' },
        { at: 26, lead: 'chin' },
        ...repeat({ from: 2, every: 5, count: 7 }, (at) => ({ at, strike: 'cross' })),
    ],
});

const refusing = replayTracker({ scans: new Map(), details: new Map() });
const momentsOf = async (track) =>
    (await Promise.all(range(3).map((page) => readMomentPage(track, page)))).flat();

/** Reads through to the track, and leaves it as it is. */
const copyOf = (track) => {
    const own = memoryTrack();
    return { ...own, read: async (name) => (await own.read(name)) ?? track.read(name) };
};

describe('analyseFight', () => {
    const recorder = recordTracker(video.tracker);
    const [firstTrack, workloads] = [memoryTrack(), []];
    let setup, first;
    const analyse = (job) =>
        analyseFight({
            durationSec: DURATION_SEC,
            setup,
            tracker: refusing,
            track: copyOf(firstTrack),
            ...job,
        });

    beforeAll(async () => {
        setup = await video.setUp();
        const onWork = (workload) => workloads.push(workload);
        first = await analyse({ tracker: recorder, track: firstTrack, onWork });
    });

    it('reports the strikes, and keeps five moments a second or more', async () => {
        const crosses = first.measurements.filter(({ value }) => value === 'cross');
        expect([...new Set(crosses.map(({ tSec }) => Math.round(tSec)))]).toEqual(range(2, 33, 5));
        expect(first.keyFrameTimes.length).toBeGreaterThan(0);
        expect((await momentsOf(firstTrack)).length).toBeGreaterThanOrEqual(5 * DURATION_SEC);
    });

    it('knows the whole workload within a quarter once a tenth is done', () => {
        const { made: total, left } = workloads.at(-1);
        const early = workloads.find(({ made }) => made >= total / 10);
        expect(left).toBeCloseTo(0);
        expect(Math.abs(early.made + early.left - total)).toBeLessThan(total / 4);
    });

    it('resumes a stopped run to the same result without repeating kept chunks', async () => {
        const [track, replay] = [memoryTrack(), replayTracker(recorder)];
        let calls = 0;
        const counted = (make) => async (input) => {
            if (++calls === 12) throw new Error('stopped');
            return make(input);
        };
        const tracker = { lanes: 1, scan: counted(replay.scan), refine: counted(replay.refine) };
        await expect(analyse({ tracker, track })).rejects.toThrow('stopped');
        expect(calls).toBe(12);
        expect(await analyse({ tracker, track })).toEqual(first);
        expect(calls).toBe(CHUNKS + 1);
    });

    it('makes a chunk again that was cut short', async () => {
        const [track, tracker] = [copyOf(firstTrack), recordTracker(replayTracker(recorder))];
        let cut = false;
        const read = async (name) => {
            if (cut || !name.startsWith('detail')) return track.read(name);
            cut = true;
            return (await track.read(name)).slice(0, 40);
        };
        expect(await analyse({ tracker, track: { ...track, read } })).toEqual(first);
        expect([tracker.scans.size, tracker.details.size]).toEqual([0, 1]);
    });

    it('mirrors from the kept track alone', async () => {
        const track = copyOf(firstTrack);
        await analyse({ track, setup: { ...setup, mirrored: true } });
        expect((await momentsOf(firstTrack))[3].stance).toBe('orthodox');
        expect((await momentsOf(track))[3].stance).toBe('southpaw');
    });

    describe('in parts', () => {
        const [track, inParts] = [copyOf(firstTrack), { partSec: 24, edition: 'one' }];
        const measuredBy = async (job) => {
            const starts = [];
            const onFight = ({ startSec }) => starts.push(startSec);
            const analysis = await analyse({ ...inParts, track: copyOf(track), onFight, ...job });
            return { ...analysis, starts: starts.sort() };
        };
        let parted;
        beforeAll(async () => (parted = await measuredBy({ track })));

        it('gives the report and the moments of the whole', async () => {
            expect(parted.starts).toEqual([0, 12]);
            expect(parted.report).toEqual(first.report);
            expect(await momentsOf(track)).toEqual(await momentsOf(firstTrack));
        });

        it('measures again only the part that a correction touches', async () => {
            const corrections = [{ kind: 'leave_out', startSec: 1, endSec: 4 }];
            const { starts, report } = await measuredBy({ setup: { ...setup, corrections } });
            expect(starts).toEqual([0]);
            expect(report.viewSec.left_out).toBeCloseTo(3);
            expect(report).toEqual((await analyse({ setup: { ...setup, corrections } })).report);
        });

        it('mirrors without reading the first pass', async () => {
            const [own, names] = [copyOf(track), []];
            const read = (name) => names.push(name) && own.read(name);
            const job = { setup: { ...setup, mirrored: true } };
            const { report } = await measuredBy({ ...job, track: { ...own, read } });
            expect(names.filter((name) => name.startsWith('scan'))).toEqual([]);
            expect(report).toEqual((await analyse(job)).report);
        });

        it.each([
            ['cut short', (bytes) => bytes.slice(0, 40)],
            ['altered', (bytes) => encodePiece({ ...decodePiece(bytes), frames: [] })],
        ])('makes a chunk again that was %s after its plan was kept', async (_, spoil) => {
            const [own, tracker] = [copyOf(track), recordTracker(replayTracker(recorder))];
            const { name } = (await readPiece(own, 'plan-4')).detail;
            await own.write(name, spoil(await own.read(name)));
            await own.write('part-0', new Uint8Array());
            expect((await measuredBy({ tracker, track: own })).report).toEqual(first.report);
            expect([...tracker.details.keys()]).toEqual([4]);
        });

        it('measures everything again in a new edition of the engine', async () => {
            expect((await measuredBy({ edition: 'two' })).starts).toEqual([0, 12]);
        });
    });
});
