import path from 'node:path';

import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { repeatSampleOver } from '~/test/reports/upload';

import { expect, test } from './harness/fixtures';
import {
    createLink,
    exportPdf,
    squeezed,
    textOfPdf,
    videoState,
    waitForVideo,
    writeNote,
} from './harness/report-steps';
import { button, heading, pickFile, shownText } from './harness/steps';

// The sample ends before 1:23.
const VIDEO = { path: path.join(__dirname, '../reports/100-s.mp4'), durationSec: 100 };
const MISSING = 'Video not found on this phone, pick it again';

/** Opens the Player of a report that another device made, so its video is not here yet. */
const openPlayer = async ({ page, signIn }, opponentName = 'Red Corner') => {
    const { client } = await signIn();
    const upload = await repeatSampleOver(VIDEO.path, VIDEO.durationSec);
    await client.analyse({ ...upload, details: { ...upload.details, opponentName } });
    await page.reload();
    await shownText(page, opponentName).click();
    await button(page, 'Watch and add notes').click();
};

const pickVideo = async (page) => {
    await pickFile(page, 'Pick the video', VIDEO.path);
    await waitForVideo(page);
};

test('check 6: a note at 1:23 gets a marker at 83 s and survives a restart', async ({ phone }) => {
    const { page } = phone;
    await openPlayer(phone);
    await pickVideo(page);
    const timeline = page.getByRole('slider', { name: 'Timeline' });
    const { x: left, width } = await timeline.boundingBox();
    const xOf = (tSec) => 8 + ((width - 16) * tSec) / VIDEO.durationSec;

    await timeline.click({ position: { x: xOf(83.4), y: 30 } });
    await expect(page.getByRole('timer')).toContainText('1:23');
    await writeNote(page, 'drops right after jab');
    await page.reload();

    const marker = await page.getByTestId('note-markers').boundingBox();
    const markerX = marker.x + marker.width / 2 - left;
    expect(markerX).toBeGreaterThanOrEqual(xOf(83));
    expect(markerX).toBeLessThan(xOf(84));
    await button(page, '1:23 drops right after jab').click();
    await expect.poll(async () => Math.floor((await videoState(page)).currentTime)).toBe(83);

    await button(page, 'Play').click();
    await expect.poll(async () => (await videoState(page)).playedFrom).not.toBeNull();
    await button(page, 'Add note').click();
    expect((await videoState(page)).paused).toBe(true);
});

test('a missing video is asked for, and another file gets a warning', async ({ phone }) => {
    const { page } = phone;
    await openPlayer(phone);
    await expect(heading(page, MISSING)).toBeVisible();

    await pickFile(page, 'Pick the video', SAMPLE_CLIP.path);
    await expect(heading(page, 'This is a different file')).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(heading(page, MISSING)).toBeVisible();

    await pickVideo(page);
    await expect(heading(page, MISSING)).toBeHidden();
});

test('markup, quotes, emoji, Thai and Arabic appear as typed in the app, the link and the PDF', async ({
    phone,
}) => {
    const { page, context } = phone;
    const name = `<b>O'Neil</b> & "บัวขาว" 🥊 {{name}}`;
    const markup = '<script>alert(1)</script> &amp; $t(back)';
    const note = `${markup} 👊🏽 การ์ดตก يخفض يده`;
    await openPlayer(phone, name);
    await pickVideo(page);
    await writeNote(page, note);
    await expect(shownText(page, note)).toBeVisible();
    await button(page, 'Back').click();
    await expect(heading(page, name)).toBeVisible();

    // A PDF holds shaped glyphs, so the other scripts are read from the document that was printed.
    expect(await textOfPdf(await exportPdf(page))).toContain(squeezed(markup));
    const viewer = await context.newPage();
    await viewer.goto(await createLink(page));
    for (const body of [
        page.frameLocator('#print-frame').locator('body'),
        viewer.locator('body'),
    ]) {
        await expect(body).toContainText(name);
        await expect(body).toContainText(note);
    }
});
