import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { analyseSample } from '~/dev/server/sample';
import { startTestBackend } from '~/dev/server/test-backend';

import { SAMPLE_CLIP } from '../bouts/clips/sample';
import { newNote, newUser } from './fixtures';

let backend, url;

test.use({ viewport: { width: 360, height: 740 } });
test.beforeAll(async () => {
    backend = await startTestBackend();
    const user = await newUser(backend);
    const { id } = await user.analyse(await analyseSample());
    await user.call('saveNote', newNote(id, 'W'.repeat(500), 63));
    ({ url } = await user.shareVideo(id, SAMPLE_CLIP.path));
});
test.afterAll(() => backend.close());

test('on a phone, a chip at the foot of the shared page plays its moment slowly, in sight', async ({
    page,
}) => {
    const complaints = [];
    page.on('console', (message) => complaints.push(message.text()));
    page.on('pageerror', (error) => complaints.push(error.message));
    await page.goto(url);
    const video = page.locator('video');

    await page.locator('#notes').getByRole('button', { name: '1:03' }).click();
    await expect
        .poll(() => video.evaluate(({ played }) => played.length && played.start(0)))
        .toBe(61);
    await expect(video).toHaveJSProperty('playbackRate', 0.25);
    await expect(video).toBeInViewport({ ratio: 1 });
    await page.getByRole('button', { name: 'Speed 0.25×' }).click();
    await expect(video).toHaveJSProperty('playbackRate', 0.5);

    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 360);
    expect(complaints).toEqual([]);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('the shared page says when the browser cannot play the video', async ({ page }) => {
    await page.route('**/video', (route) =>
        route.fulfill({ contentType: 'video/mp4', body: 'unknown' }),
    );
    await page.goto(url);
    await expect(page.getByRole('status')).toContainText('This browser cannot play the video');
    await expect(page.locator('#notes').getByRole('button')).toBeDisabled();
});
