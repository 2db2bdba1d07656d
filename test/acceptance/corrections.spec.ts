import { expect, test } from './harness/fixtures';
import { button, openTab, UNTIL_ANALYSED } from './harness/steps';

test('a part that is left out stays out after a reload, until it is undone', async ({
    sample: { page },
}) => {
    const strip = page.getByRole('group', { name: 'What the camera saw' });
    await button(page, /^Followed at/)
        .nth(5)
        .click();
    await button(page, 'Leave this part out').click();
    await button(page, /^Leave out \d/).click();
    await expect(strip).toContainText('Left out0:10', UNTIL_ANALYSED);

    await page.reload();
    await expect(strip).toContainText('Left out0:10');
    await button(page, /^Undo: Left out/).click();
    await expect(strip).not.toContainText('Left out', UNTIL_ANALYSED);
    await expect(page.getByRole('status')).toHaveCount(0);
});

test('“Video is mirrored” flips the stance, and back', async ({ sample: { page } }) => {
    const answer = (await openTab(page, 'Stance')).getByRole('img', { name: /foot forward/ });
    const mirrored = page.getByRole('switch', { name: 'Video is mirrored' });
    await expect(answer).toHaveAccessibleName(/^Left foot forward/);
    await mirrored.click();
    await expect(answer).toHaveAccessibleName(/^Right foot forward/, UNTIL_ANALYSED);
    await mirrored.click();
    await expect(answer).toHaveAccessibleName(/^Left foot forward/, UNTIL_ANALYSED);
    await expect(page.getByRole('status')).toHaveCount(0);
});
