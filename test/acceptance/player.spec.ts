import { formatClock } from '~/contract/time';

import { expect, test } from './harness/fixtures';
import { TIME_CHIP, videoState, waitForVideo, writeNote } from './harness/report-steps';
import { button, openTab, shownText } from './harness/steps';

const timeOf = async (page) => (await videoState(page)).currentTime;

test('check 4: a time chip seeks to 2 s before its time and plays at 0.25×', async ({ sample }) => {
    const { page, client, id } = sample;
    const { report } = await client.call('getAnalysis', { params: { id } });
    const { title, text, timestamps } = report.findings.find(
        (finding) => finding.title === 'Other hand when jabbing',
    );
    const [first, second] = timestamps;

    const hands = await openTab(page, 'Hands');
    const card = hands.getByRole('article', { name: title, exact: true });
    const chip = card.getByRole('button', { name: TIME_CHIP }).first();
    await expect(chip).toHaveText(formatClock(first));
    await chip.click();

    await expect
        .poll(() => videoState(page))
        .toMatchObject({
            playedFrom: expect.closeTo(Math.max(0, first - 2), 1),
            playbackRate: 0.25,
            paused: false,
        });
    await expect(shownText(page, text)).toBeVisible();

    await button(page, /^Freeze at/).click();
    await expect.poll(() => timeOf(page)).toBeCloseTo(first, 1);
    await expect(
        page.getByText('Rear hand down', { exact: true }).filter({ visible: true }),
    ).toBeVisible();

    await waitForVideo(page);
    await button(page, 'Next example').click();
    await button(page, `Freeze at ${formatClock(second)}`).click();
    await expect.poll(() => timeOf(page)).toBeCloseTo(second, 1);
});

test('the strip opens the Player at the time under the finger, and keys drive it', async ({
    sample: { page },
}) => {
    const strip = button(page, /^What the camera saw/);
    const { width } = await strip.boundingBox();
    await strip.click({ position: { x: width * 0.4, y: 20 } });
    await expect.poll(() => timeOf(page)).toBeCloseTo(30, 0);

    for (const key of ['Home', 'ArrowRight', '.', '.', '.', ',', '2']) {
        // Each key waits for the picture of the one before.
        await expect(page.locator('video')).toHaveJSProperty('seeking', false);
        await waitForVideo(page);
        await page.keyboard.press(key);
    }
    expect(await videoState(page)).toMatchObject({
        currentTime: expect.closeTo(5 + 2 / 30, 2),
        playbackRate: 0.5,
        paused: true,
    });
    await page.keyboard.press('Space');
    await expect.poll(() => timeOf(page)).toBeGreaterThan(5.2);
});

test('a note is edited and deleted, and typed text outlasts Escape and a reload', async ({
    sample: { page, id },
}) => {
    const field = page.getByRole('textbox', { name: 'Note' });
    await page.goto(`/analysis/${id}/player?t=41`);
    await waitForVideo(page);
    await writeNote(page, 'leans');

    await button(page, 'Edit the note at 0:41').click();
    await field.fill('x'.repeat(501));
    await button(page, 'Save note').click();
    await expect(page.getByRole('alert')).toHaveText('Use 500 characters or fewer.');
    await field.fill('leans back');
    await field.press('Escape');
    await button(page, 'Keep writing').click();
    await page.reload();
    await expect(field).toHaveValue('leans back');
    await button(page, 'Save note').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.keyboard.press('Home');
    await button(page, '0:41 leans back').click();
    await expect.poll(() => timeOf(page)).toBeCloseTo(41, 1);

    await button(page, 'Edit the note at 0:41').click();
    await button(page, 'Delete note').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('leans back')).toHaveCount(0);
});
