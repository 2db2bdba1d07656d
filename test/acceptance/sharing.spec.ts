import { min } from 'd3-array';

import { ASPECT_LABELS } from '~/contract/disciplines';
import { formatClock } from '~/contract/time';
import { BANNER, RELIABILITY } from '~/report/labels';
import { listFiles } from '~/test/server/fixtures';

import { expect, test } from './harness/fixtures';
import {
    addNoteAt,
    createLink,
    exportPdf,
    squeezed,
    textOfPdf,
    waitForVideo,
} from './harness/report-steps';
import { button, openTab, shownText } from './harness/steps';

const revoke = async (page) => {
    await button(page, 'Revoke link').click();
    await button(page, 'Revoke').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
};

const readPage = async (url) => (await fetch(url)).text();

test('check 8: after 31 days a link shows the report and notes with “Video expired”', async ({
    sample: { page, context, id },
    backend,
}) => {
    const videosOnDisk = async () =>
        (await listFiles(backend.dataDir, id)).filter((file) => file.endsWith('.mp4'));

    await addNoteAt(page, id, 12, 'squares up on the ropes');
    const url = await createLink(page);
    await expect(shownText(page, 'Video uploaded')).toBeVisible();
    await expect(shownText(page, 'Video expires on')).toBeVisible();
    const viewer = await context.newPage();
    await viewer.goto(url);
    await waitForVideo(viewer);
    expect(await videosOnDisk()).toHaveLength(1);

    backend.clock.advance({ days: 31 });
    await fetch(`${backend.url}/dev/daily-job`, { method: 'POST' });

    await viewer.reload();
    await expect(viewer.getByText('Video expired')).toBeVisible();
    await expect(viewer.getByText('squares up on the ropes')).toBeVisible();
    await expect(viewer.getByText(/Drops the right \(rear\) hand/).first()).toBeVisible();
    await expect(viewer.locator('video')).toHaveCount(0);
    expect(await videosOnDisk()).toEqual([]);
    await viewer.close();

    await revoke(page);
    expect((await fetch(url)).status).toBe(404);
});

test('check 10: the PDF has every tab, the badges and the notes with their times, made offline', async ({
    sample: { page, context, client, id },
}) => {
    const { report } = await client.call('getAnalysis', { params: { id } });
    // An installed app has its fonts. A tab fetches them as it starts.
    const lastFont = page.waitForEvent(
        'requestfinished',
        (request) => request.resourceType() === 'fetch' && request.url().includes('ExtraBold'),
    );
    await addNoteAt(page, id, 63, 'drops right after jab');
    await lastFont;
    await context.setOffline(true);

    const text = await textOfPdf(await exportPdf(page));

    expect(text).toContain(squeezed(BANNER));
    expect(text).toContain(squeezed('1:03 drops right after jab'));
    expect(report.tabs).toHaveLength(5);
    for (const { aspect } of report.tabs) expect(text).toContain(ASPECT_LABELS[aspect]);
    const assessed = report.findings.filter(({ timestamps }) => timestamps.length > 0);
    expect(assessed.length).toBeGreaterThan(10);
    const headOf = ({ title, reliability }) => squeezed(title + RELIABILITY[reliability].word);
    const starts = assessed.map((finding) => text.lastIndexOf(headOf(finding)));
    for (const [index, finding] of assessed.entries()) {
        const card = text.slice(starts[index], min(starts.filter((at) => at > starts[index])));
        expect(card).toContain(headOf(finding));
        expect(card).toContain(squeezed(finding.text));
        expect(card).toContain(formatClock(finding.timestamps[0]));
        expect(card).toContain(squeezed(finding.reliabilityReason));
    }
});

test('a hidden finding stays out of the PDF and the link until it is brought back', async ({
    sample: { page, client, id },
}) => {
    const { report } = await client.call('getAnalysis', { params: { id } });
    const { title, text } = report.findings.find(({ aspect }) => aspect === 'hands');

    await openTab(page, 'Hands');
    await button(page, `Hide ${title}`).click();
    await expect(page.getByText(text)).toHaveCount(0);
    const printed = await textOfPdf(await exportPdf(page));
    expect(printed).toContain('Hands');
    expect(printed).not.toContain(squeezed(text));

    const url = await createLink(page);
    expect(await readPage(url)).not.toContain(text);
    await button(page, 'Close').click();
    await button(page, `Bring back ${title}`).click();
    await expect.poll(() => readPage(url)).toContain(text);

    await button(page, 'Share').click();
    await revoke(page);
});
