import { randomUUID } from 'node:crypto';

import { sampleUpload } from '~/test/reports/upload';

import { expect, test } from './harness/fixtures';
import { button, heading, shownText } from './harness/steps';

const withReport = async (phone) => {
    const account = await phone.signIn();
    const { id } = await account.client.analyse(await sampleUpload());
    await phone.page.reload();
    await expect(button(phone.page, /Ready/)).toBeVisible();
    return { ...account, id };
};

test('a swipe deletes an analysis after asking, and its link with it', async ({ phone }) => {
    const { page } = phone;
    const { client, id } = await withReport(phone);
    const body = { id: randomUUID(), analysisId: id, consent: true, videoBytes: null };
    const { url } = await client.call('createShare', { body });

    const { x, y, width, height } = await button(page, /Ready/).boundingBox();
    await page.mouse.move(x + width * 0.75, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.25, y + height / 2, { steps: 8 });
    await page.mouse.up();
    await shownText(page, /^Delete$/).click();
    await expect(heading(page, 'Delete this analysis?')).toBeVisible();
    expect((await fetch(url)).status).toBe(200);

    await button(page, 'Delete').click();
    await expect(heading(page, 'No analyses yet')).toBeVisible();
    await expect.poll(async () => (await fetch(url)).status).toBe(404);
    expect((await client.call('listAnalyses', {})).analyses).toEqual([]);
});

test('the next account on the device sees nothing of the last, and can be deleted', async ({
    phone,
}) => {
    const { page } = phone;
    const { id } = await withReport(phone);
    await page.getByRole('tab', { name: 'Account' }).click();
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    const { client } = await phone.signIn();
    await expect(heading(page, 'No analyses yet')).toBeVisible();
    await page.goto(`/analysis/${id}/report`);
    await button(page, 'Go to the Library').click();

    await page.getByRole('tab', { name: 'Account' }).click();
    await button(page, 'Delete account').click();
    await expect(page.getByRole('dialog')).toContainText('sister app');
    await button(page, 'Delete for good').click();
    await expect(button(page, 'Send code')).toBeVisible();
    expect((await client.send('getAccount')).status).toBe(401);
});

test('a second tab takes over from the first, which can take over again', async ({ phone }) => {
    const { page, context } = phone;
    await phone.signIn();
    const second = await context.newPage();
    await second.goto('/');
    await expect(heading(second, 'Library')).toBeVisible();

    await button(page, 'Use it here').click();
    await expect(heading(page, 'Library')).toBeVisible();
    await expect(heading(second, 'Tapework is open in another tab')).toBeVisible();
});
