import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';

import { expect, test } from './harness/fixtures';
import { button, describeFight, heading, pickFile, shownText } from './harness/steps';

test('check 1: a fresh install shows the empty Library, whose button opens New analysis', async ({
    phone,
}) => {
    const { page } = phone;
    await phone.signIn('none');

    await expect(heading(page, 'No analyses yet')).toBeVisible();
    await button(page, 'Analyse a fight').click();
    await expect(heading(page, 'New analysis')).toBeVisible();
    await expect(page.getByLabel('Opponent’s name')).toBeEmpty();
});

test('sign-in names what went wrong, and keeps what was typed', async ({ phone, backend }) => {
    const { page, context } = phone;
    await page.getByLabel('Email').fill(' Corner@Tapework.TEST ');
    await context.setOffline(true);
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText('try again');

    await context.setOffline(false);
    await button(page, 'Send code').click();
    await expect.poll(() => backend.latestCode('corner@tapework.test')).not.toBeNull();
    const code = backend.latestCode('corner@tapework.test');
    const field = page.getByRole('textbox', { name: 'Code' });
    await field.fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText('code');

    await field.fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
    await expect(heading(page, 'Library')).toBeVisible();
});

test('New analysis refuses what it cannot use, and asks before it loses a form', async ({
    phone,
}) => {
    const { page } = phone;
    await phone.signIn();
    await button(page, 'Analyse a fight').click();

    await pickFile(page, /^Choose a video/, __filename);
    await expect(page.getByRole('alert')).toContainText('not a video');

    await page.getByLabel('Opponent’s name').fill('x'.repeat(61));
    await button(page, 'Next').click();
    for (const advice of ['Choose a video first', '60 characters', 'Choose a discipline']) {
        await expect(shownText(page, advice)).toBeVisible();
    }

    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await expect(page.getByLabel('Opponent’s name')).not.toBeEmpty();
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(heading(page, 'No analyses yet')).toBeVisible();
});

test('a newcomer meets the Paywall at Next, and the trial leads on to Fighter pick', async ({
    phone,
}) => {
    const { page } = phone;
    const { client } = await phone.signIn('none');
    await describeFight(page, { clip: SAMPLE_CLIP });

    await button(page, 'Start free trial').click();
    await expect(heading(page, 'Tap the fighter')).toBeVisible();
    expect((await client.call('getAccount', {})).entitlement.state).toBe('trial');

    await button(page, 'Back').click();
    await expect(button(page, /Red Corner Draft/)).toBeVisible();
    await page.getByRole('tab', { name: 'Account' }).click();
    await expect(shownText(page, /^Trial ends on/)).toBeVisible();
});
