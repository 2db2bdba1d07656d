import { TRIAL_DAYS } from '~/contract/limits';
import { sampleUpload } from '~/test/reports/upload';

import { expect, test } from './harness/fixtures';
import { button, heading, openTab, shownText, waitForReport } from './harness/steps';

test('check 9: with access expired, a new analysis opens the Paywall and old reports still open', async ({
    phone,
    backend,
}) => {
    const { page } = phone;
    const { client } = await phone.signIn('trial');
    const old = await client.analyse(await sampleUpload());
    backend.clock.advance({ days: TRIAL_DAYS + 1 });
    await page.goto('/account');
    await expect(shownText(page, /^Access ended on/)).toBeVisible();

    await page.getByRole('tab', { name: 'Library' }).click();
    await button(page, 'Analyse a fight').click();
    await expect(page.getByRole('radio')).toHaveText([
        /^Weekly/,
        /^Monthly/,
        /^Quarterly/,
        /^Annual/,
    ]);
    await expect(heading(page, 'New analysis')).toBeHidden();

    await button(page, 'Close').click();
    await button(page, /Ready/).click();
    await waitForReport(page);
    const [finding] = old.report.findings.filter(({ aspect }) => aspect === 'hands');
    await expect(await openTab(page, 'Hands')).toContainText(finding.text);
});

test('a store that declines changes no access, and a purchase gives it', async ({ phone }) => {
    const { page } = phone;
    const { client } = await phone.signIn('expired');
    const buyAnnual = async (storeMood) => {
        await page.getByRole('radio', { name: storeMood }).click();
        await button(page, 'See plans').click();
        await page.getByRole('radio', { name: /^Annual/ }).click();
        await button(page, 'Subscribe').click();
    };
    await page.getByRole('tab', { name: 'Account' }).click();

    await buyAnnual('Declines');
    await expect(page.getByRole('alert')).toContainText('Your access has not changed');
    expect((await client.call('getAccount', {})).entitlement.state).toBe('none');
    await button(page, 'Close').click();

    await buyAnnual('Sells');
    await expect(heading(page, 'Annual plan')).toBeVisible();
    await button(page, 'Cancel it').click();
    await expect(shownText(page, /You keep access until/)).toBeVisible();

    await button(page, 'Fail a payment').click();
    await expect(heading(page, 'Payment needs attention')).toBeVisible();
    await page.getByRole('tab', { name: 'Library' }).click();
    await button(page, 'Analyse a fight').click();
    await expect(shownText(page, /^Your payment needs attention/)).toBeVisible();
});
