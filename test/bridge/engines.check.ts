import { type Browser, expect, test } from '@playwright/test';
import { mean } from 'd3-array';

import { VideoBroke } from '~/analyser/protocol/video-broke';
import { percent } from '~/contract/percent';
import { analyseFile, type FileAnalysis, type FileJob } from '~/scripts/analyse/analyse-file';

import { tapOn } from '../bouts/clips/clip';
import { MUAY_THAI_CLIP } from '../bouts/clips/muay-thai';
import { DECODER_FAULTS, inPageAndWorkers } from '../video/faults';
import { clipPath, FORMS, scatteredFrames } from '../video/forms';
import { openChromiumPhone } from './chromium-phone';
import { numbersIn } from './numbers-in';
import { openWebBuild } from './web-build';
import { openWebKitPhone } from './webkit-phone';

/** The least share that must agree with the web build. Engines round the models' sums differently. */
const TOLERANCE = { findings: 0.9, strikes: 0.9 };
const SAME_STRIKE_SEC = 0.1;

const { tSec, x, y } = tapOn(MUAY_THAI_CLIP);
const JOB: FileJob = { video: MUAY_THAI_CLIP.path, discipline: 'muay_thai', pick: [tSec, x, y] };

const analyseAsWebBuild = async (browser: Browser): Promise<FileAnalysis> => {
    const tab = await openWebBuild(browser, JOB.video);
    return tab
        .evaluate<FileAnalysis>(`analyseFile(host, ${JSON.stringify(JOB)})`)
        .finally(() => tab.close());
};

/** The share of both lists that has a match in the other. */
const agreement = <T>(ours: T[], theirs: T[], same: (a: T, b: T) => boolean) => {
    const matched = (items: T[], others: T[]) =>
        items.map((item) => Number(others.some((other) => same(item, other))));
    return mean([...matched(ours, theirs), ...matched(theirs, ours)]) ?? 0;
};

/** One borderline window that is counted or not changes a number in several sentences. */
const saysTheSame = (a: string, b: string) => {
    const numbers = (text: string) => (text.match(/\d+/g) ?? []).map(Number);
    return (
        a.replace(/\d+/g, '#') === b.replace(/\d+/g, '#') &&
        numbers(a).every((number, index) => Math.abs(number - numbers(b)[index]) <= 1)
    );
};

const assessed = ({ findings }: FileAnalysis) =>
    findings.filter(({ reliability }) => reliability !== 'not_assessed');

let webBuild: Promise<FileAnalysis> | undefined;

for (const [engine, openPhone] of Object.entries({
    Chromium: openChromiumPhone,
    WebKit: openWebKitPhone,
})) {
    test(`${engine} gives the web build's findings over a strings-only bridge`, async ({
        browser,
    }) => {
        const web = await (webBuild ??= analyseAsWebBuild(browser));
        const phone = await openPhone();
        const ours = await analyseFile(phone.host, JOB).finally(phone.close);

        const findings = agreement(
            assessed(ours),
            assessed(web),
            (a, b) => saysTheSame(a.text, b.text) && a.reliability === b.reliability,
        );
        const strikes = agreement(
            ours.strikes,
            web.strikes,
            (a, b) => a.type === b.type && Math.abs(a.tSec - b.tSec) <= SAME_STRIKE_SEC,
        );
        console.log(
            `${engine}: ${percent(findings)} of ${assessed(web).length} findings and ${percent(strikes)} of ${web.strikes.length} strikes agree`,
        );
        expect(ours.mainStance).toBe(web.mainStance);
        expect(findings).toBeGreaterThanOrEqual(TOLERANCE.findings);
        expect(strikes).toBeGreaterThanOrEqual(TOLERANCE.strikes);
    });
}

const expectRightFrames = async (initScript: string, mayFail: RegExp | null) => {
    const { host, close } = await openWebKitPhone(initScript);
    for (const form of FORMS) {
        const frames = scatteredFrames(form);
        const stills = host.stills(
            clipPath(form.file),
            frames.map((frame) => frame.tSec),
            128,
        );
        const shown = await stills.then(numbersIn, (error: unknown) => error);
        if (shown instanceof VideoBroke && mayFail?.test(form.file)) continue;
        expect.soft(shown, form.file).toEqual(frames.map(({ number }) => number));
    }
    await close();
};

test('WebKit decodes each form of video upright and on time', () => expectRightFrames('', null));

/** GStreamer's player cannot seek in these. It may say so, but may not give a wrong frame. */
const BEYOND_THE_ELEMENT = /late|no-index|4k/;

test('so does its video element, when there is no decoder', () =>
    expectRightFrames(inPageAndWorkers(DECODER_FAULTS['is missing']), BEYOND_THE_ELEMENT));
