import { range } from 'd3-array';

import { KITS, sightingOf, stage } from '~/test/pose/stage';

import { between } from '../spans';
import { followFighters, planRefinement, summariseScan } from '.';
import { chooseSightings } from './sightings';

const red = (at = () => ({ x: 0.7 })) => ({ kit: KITS.red, at });
const blue = (at = () => ({ x: 1.1 })) => ({ kit: KITS.blue, at });
const referee = (kit, at = () => ({ x: 1.5 })) => ({
    kit,
    at: (t) => at(t) && { ...at(t), pose: 'hands_down' },
});
const except = (from, to, at) => (t) => (t >= from && t < to ? null : at(t));
const slide = (from, to, startSec, endSec) => (t) => ({
    x: from + (to - from) * Math.min(1, Math.max(0, (t - startSec) / (endSec - startSec))),
});

const follow = (actors, { corrections = [], change = (frame) => frame, ...options } = {}) => {
    const { scans, setup } = stage(actors, options);
    const summaries = scans.map((scan) =>
        summariseScan({ ...scan, frames: scan.frames.map(change) }),
    );
    const following = followFighters(summaries, { ...setup, corrections });
    const distinct =
        (read) =>
        (from = 0, to = Infinity) => [...new Set(between(following.steps, from, to).map(read))];
    const scanned = summaries.flatMap(({ steps }) => steps);
    const figuresOn = ({ tSec }) => scanned.find((step) => step.tSec === tSec).figures;
    const actorAs = (role) => (step) =>
        step[role] ? (figuresOn(step)[step[role].person]?.trackId ?? 'carried') : step.cause;
    return {
        ...following,
        followed: chooseSightings(
            following.steps,
            { ...setup, corrections },
            following.aspectRatio,
        ),
        target: distinct(actorAs('target')),
        opponent: distinct(actorAs('opponent')),
        contact: distinct((step) => step.contact),
    };
};

describe('who is who', () => {
    it.each([1, 11])('holds through a crossing, with the pick at %d s', (pickSec) => {
        const { target, opponent } = follow(
            [red(slide(0.6, 1.2, 4, 7)), blue(slide(1.2, 0.6, 4, 7))],
            { pickSec },
        );
        expect([target(), opponent()]).toEqual([[0], [1]]);
    });

    it('is found again after a cut that swaps the sides', () => {
        const { target, cuts } = follow(
            [red((t) => ({ x: t < 6 ? 0.7 : 1.1 })), blue((t) => ({ x: t < 6 ? 1.1 : 0.7 }))],
            { cuts: [6] },
        );
        expect([target(), cuts]).toEqual([[0], [6]]);
    });

    it('does not pass to a referee in the same colours while the target is hidden', () => {
        const { target } = follow([
            red(except(4, 9, () => ({ x: 0.7 }))),
            blue(),
            referee(KITS.darkRed),
        ]);
        expect([target(4.2, 8.8), target(9)]).toEqual([['hidden'], [0]]);
    });

    it('is not the opponent, when the scan found only them where the user tapped', () => {
        const change = (frame) => ({
            ...frame,
            people: frame.people.slice(frame.tSec < 2 ? 1 : 0),
        });
        expect(follow([red(), blue(slide(0.72, 1.1, 2, 3))], { change }).target(3)).toEqual([0]);
    });

    it('is the fighter, when the tapped box was shared with the referee', () => {
        const official = referee(KITS.white, slide(0.66, 0.2, 1.5, 3));
        expect(follow([official, red(), blue()]).target()).toEqual([1]);
    });

    it('is nobody, when the referee alone was tapped', () => {
        expect(follow([referee(KITS.white), red(), blue()]).target()).toEqual([
            'identity_doubtful',
        ]);
    });

    it('stays with a tapped fighter whose hands are down', () => {
        expect(follow([referee(KITS.red, slide(1.06, 0.7, 1.5, 3)), blue()]).target()).toEqual([0]);
    });

    describe('after a pick that lasts one step', () => {
        const tinted = (actor, kit) => ({
            kit,
            at: (t) => actor.at(t) && { ...actor.at(t), kit: t === 1 ? kit : actor.kit },
        });

        it('is the person whom its movement leads to, whatever the light made of them', () => {
            const { target } = follow([tinted(red(), [240, 220, 60]), blue()], { cuts: [6] });
            expect(target()).toEqual([0]);
        });

        it('is never the opponent, whom the light made it look like', () => {
            const overlooked = blue(except(1, 1.1, () => ({ x: 1.1 })));
            const { target } = follow([tinted(red(), KITS.blue), overlooked], { cuts: [6] });
            expect(target()).not.toContain(1);
        });

        it('is nobody, when both fighters had just merged into its box', () => {
            const both = { kit: KITS.red, at: (t) => (t === 1 ? { x: 0.9 } : null) };
            const [left, right] = [0.8, 1].map((x) => except(1, 1.1, () => ({ x })));
            expect(follow([both, red(left), blue(right)]).target()).toEqual(['identity_doubtful']);
        });
    });

    it('is not a spectator in nearly the same colours, however long the camera stays', () => {
        const spectator = { kit: [190, 45, 110], at: (t) => (t >= 4 ? { x: 0.7 } : null) };
        const fighters = [red, blue].map((kit) => kit(except(4, 12, kit().at)));
        expect(follow([...fighters, spectator], { cuts: [4] }).target(4)).toEqual(['no_fight']);
    });

    it('takes the other fighter as the opponent, though the referee stands nearer', () => {
        const { opponent } = follow([
            red(),
            blue(() => ({ x: 1.2 })),
            referee(KITS.white, () => ({ x: 0.4 })),
        ]);
        expect(opponent()).toEqual([1]);
    });

    describe('after a trail that passes from one person to another', () => {
        const fade = (from, to, startSec, endSec) => (t) =>
            from.map((level, at) => slide(level, to[at], startSec, endSec)(t).x);

        it('does not learn the referee as the opponent', () => {
            const kitAt = fade(KITS.blue, KITS.white, 20.5, 23);
            const other = blue(
                except(100, 110, (t) => ({ x: 1.1, kit: t < 26 ? kitAt(t) : KITS.blue })),
            );
            const official = referee(
                KITS.white,
                except(20, 26, () => ({ x: 0.35 })),
            );
            const { opponent } = follow([red(), other, official], {
                durationSec: 160,
                cuts: [20, 26, 60, 100, 110],
            });
            expect([opponent(26, 100), opponent(100, 110).includes(2)]).toEqual([[1], false]);
        });

        it('does not learn the opponent as the target', () => {
            const swapping = (kit, otherKit, x) => ({
                kit,
                at: (t) => ({ x, kit: t < 8 ? fade(kit, otherKit, 4, 6)(t) : kit }),
            });
            const actors = [swapping(KITS.red, KITS.blue, 0.7), swapping(KITS.blue, KITS.red, 1.1)];
            const { target } = follow(actors, { durationSec: 48, cuts: range(8, 48, 8) });
            expect(target(8)).toEqual([0]);
        });
    });

    it('learns a new light from a track that runs through the change', () => {
        const dim = ({ kit, at }) => ({
            kit,
            at: (t) => ({
                ...at(t),
                kit: kit.map((level) => level * Math.max(0.35, Math.min(1, 4 - t))),
            }),
        });
        expect(follow([dim(red()), dim(blue())], { cuts: [8] }).target()).toEqual([0]);
    });

    it('follows identical kit by movement, and is in doubt after a cut', () => {
        const { target } = follow([red(), red(() => ({ x: 1.1 }))], { cuts: [6] });
        expect([target(0, 6), target(6)]).toEqual([[0], ['identity_doubtful']]);
    });

    it('drops a look-alike everywhere once the user refuses them once', () => {
        const twin = { kit: [120, 25, 45], at: (t) => (t >= 4 ? { x: 0.7 } : null) };
        const actors = [red(except(4, 12, () => ({ x: 0.7 }))), blue(), twin];
        const corrections = [{ kind: 'not_my_fighter', ...sightingOf(twin, 5) }];
        expect(follow(actors, { cuts: [4, 8] }).target(4)).toEqual([2]);
        const { target } = follow(actors, { cuts: [4, 8], corrections });
        expect([target(0, 4), target(4)]).toEqual([[0], ['identity_doubtful']]);
    });

    it('leaves out only the seconds around a refusal of the picked fighter', () => {
        const corrections = [{ kind: 'not_my_fighter', ...sightingOf(red(), 7) }];
        const { target } = follow([red(), blue()], { corrections });
        expect([target(0, 4.5), target(5, 9), target(9.5)]).toEqual([
            [0],
            ['identity_doubtful'],
            [0],
        ]);
    });
});

describe('a missing target', () => {
    it('is carried over a short drop-out', () => {
        expect(follow([red(except(5, 5.6, () => ({ x: 0.7 }))), blue()]).target(5, 5.6)).toEqual([
            'carried',
        ]);
    });

    it('is off-frame after walking out', () => {
        const { target } = follow([red(except(6, 12, slide(0.7, 0.05, 4, 6))), blue()]);
        expect(target(6.2)).toEqual(['off_frame']);
    });

    it('is too small when a speck', () => {
        const speck = (x) => () => ({ x, torso: 0.025 });
        expect(follow([red(speck(0.7)), blue(speck(0.76))]).target()).toEqual(['too_small']);
    });
});

describe('no fight', () => {
    it('is a shot of other people', () => {
        const { target } = follow(
            [
                red(except(4, 8, () => ({ x: 0.7 }))),
                blue(except(4, 8, () => ({ x: 1.1 }))),
                referee(KITS.white),
            ],
            { cuts: [4, 8] },
        );
        expect(target(4, 8)).toEqual(['no_fight']);
    });

    it.each([
        [1, 0],
        [2, 'no_fight'],
    ])('is a picture that stands still: for %d s gives %s', (seconds, expected) => {
        const change = (frame) => ({
            ...frame,
            still: frame.tSec >= 5 && frame.tSec < 5 + seconds,
        });
        expect(follow([red(), blue()], { change }).target(5, 5 + seconds)).toEqual([expected]);
    });

    it('is people who walk about, but not one who shadow boxes', () => {
        const walkers = [referee(KITS.red, slide(0.3, 1, 0, 12)), referee(KITS.blue)];
        expect([follow(walkers).target(), follow([red()]).target()]).toEqual([['no_fight'], [0]]);
    });
});

describe('contact', () => {
    const closing = (t) => ({ x: Math.max(0.7, 1 - Math.max(0, Math.abs(t - 6) - 2.6) / 2) });

    it('is a clinch while two who came together are found as one', () => {
        const { contact, target } = follow([red(except(4, 8, closing)), blue()]);
        expect([contact(0, 2.5), contact(4, 8), target(4, 8)]).toEqual([
            ['apart'],
            ['clinch'],
            ['carried'],
        ]);
    });

    it.each([
        ['a clinch when they rush in', slide(0.55, 0.82, 3.2, 3.8), 'clinch'],
        ['no clinch when one is dropped at the same distance', () => ({ x: 0.82 }), 'apart'],
    ])('is %s, and a cut comes before both are found again', (_, at, expected) => {
        const { contact } = follow([red(except(4, 5.6, at)), blue()], { cuts: [5.6] });
        expect(contact(4, 5.6)).toEqual([expected]);
    });

    it('is no clinch when one passes behind the other', () => {
        const behind = (t) => ({ ...closing(t), floor: 0.65, torso: 0.14 });
        const { contact, target } = follow([red(except(4, 8, behind)), blue()]);
        expect([contact(), target(4.2, 7.8)]).toEqual([['apart'], ['hidden']]);
    });

    it('stays on the ground while tangled bodies are found as a stranger or not at all', () => {
        const falls = (x) => except(5, 12, (t) => ({ x, pose: t < 3 ? 'guard' : 'lying' }));
        const heap = { kit: KITS.white, at: (t) => (t >= 7 ? { x: 0.9, pose: 'lying' } : null) };
        const { contact, target } = follow([red(falls(0.75)), blue(falls(1.05)), heap]);
        expect([contact(0, 3), contact(3), target(5)]).toEqual([
            ['apart'],
            ['ground'],
            ['carried'],
        ]);
    });
});

it('shows a dozen sightings across the fight, none from a part that was left out', () => {
    const { followed } = follow([red(), blue()], {
        corrections: [{ kind: 'leave_out', startSec: 3, endSec: 7 }],
    });
    expect(followed).toHaveLength(12);
    expect(between(followed, 3, 7)).toEqual([]);
    expect(followed.at(-1)).toEqual({ ...sightingOf(red(), 0), tSec: expect.closeTo(11.5, 0) });
});

it('plans the same second pass whatever is mirrored or left out', () => {
    const { scans, setup } = stage([red(), blue()]);
    const plan = (changes) =>
        planRefinement(
            scans[1],
            followFighters(scans.map(summariseScan), { ...setup, ...changes }),
        );
    expect(plan({}).steps).toHaveLength(20);
    expect(
        plan({ mirrored: true, corrections: [{ kind: 'leave_out', startSec: 5, endSec: 6 }] }),
    ).toEqual(plan({}));
});
