import { AxeBuilder } from '@axe-core/playwright';

import { SAMPLE_CLIP } from '~/test/bouts/clips/sample';
import { sampleUpload } from '~/test/reports/upload';

import { expect, test } from './harness/fixtures';
import { button, describeFight, heading, waitForReport } from './harness/steps';

const LONGEST_NAME = 'Maximiliano Alexandrovich “The Hammer” Featherstonehaugh Jr.';

/** Checks the screen on show in both themes, once the app follows the system's. */
const audit = async (page, landmark) => {
    await expect(landmark).toBeVisible();
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await new AxeBuilder({ page })
            .options({ iframes: false, resultTypes: ['violations'] })
            .setLegacyMode()
            .analyze();
        const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft(serious, `${page.url()} in ${colorScheme}`).toEqual([]);
    }
};

test('axe finds nothing serious on any screen', async ({ phone }) => {
    const { page } = phone;
    await page.setViewportSize({ width: 360, height: 740 });
    await audit(page, button(page, 'Send code'));
    const { client } = await phone.signIn('trial');

    await page.getByRole('tab', { name: 'Account' }).click();
    await page.getByRole('radio', { name: 'System' }).click();
    await audit(page, heading(page, 'Free trial'));
    for (const screen of ['Check this phone', 'Licences']) {
        await button(page, screen).click();
        await audit(page, heading(page, screen));
        await button(page, 'Back').click();
    }
    await button(page, 'See plans').click();
    await audit(page, page.getByRole('radio', { name: /^Annual/ }));

    await client.analyse(await sampleUpload());
    await page.goto('/');
    await describeFight(page, { clip: SAMPLE_CLIP, name: LONGEST_NAME });
    await button(page, 'Edit the details').click();
    await audit(page, heading(page, 'New analysis'));
    await button(page, 'Next').click();
    await page.getByRole('radio', { name: /^Person 1/ }).click();
    await page.getByRole('switch', { name: /^Only a part/ }).click();
    await audit(page, page.getByRole('slider', { name: 'From' }));

    await button(page, 'Start').click();
    await button(page, 'Cancel').click();
    await audit(page, heading(page, 'Analysis cancelled'));
    await button(page, 'Back').click();
    await audit(page, button(page, /Cancelled/));
    await button(page, `Options for ${LONGEST_NAME}`).click();
    await button(page, 'Edit name and date').click();
    await audit(page, button(page, 'Save'));
    await button(page, 'Save').click();

    await button(page, /Ready/).click();
    await waitForReport(page);
    await audit(page, button(page, 'Watch and add notes'));
    await button(page, 'Watch and add notes').click();
    await audit(page, page.getByText('Video not found on this phone'));
});
