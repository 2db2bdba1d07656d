import { MUAY_THAI_CLIP } from '~/test/bouts/clips/muay-thai';
import { WALKS_OUT_CLIP } from '~/test/bouts/clips/walks-out';

import { expect, test } from '../harness/fixtures';
import { keepPoses } from '../harness/kept-poses';
import {
    button,
    heading,
    openTab,
    shownText,
    startAnalysis,
    UNTIL_ANALYSED,
    waitForReport,
} from '../harness/steps';

/** When each file in the browser's private storage was last written, by path. */
const readWriteTimes = (page) =>
    page.evaluate(async () => {
        const times = {};
        const folders = [['', await navigator.storage.getDirectory()]];
        for (const [path, folder] of folders) {
            for await (const [name, entry] of folder) {
                const file = await entry.getFile?.().catch(() => null);
                if (entry.kind === 'directory') folders.push([`${path}/${name}`, entry]);
                else if (file?.size && !name.endsWith('.crswap'))
                    times[`${path}/${name}`] = file.lastModified;
            }
        }
        return times;
    });

test('check 7: in airplane mode the analysis finishes, waits, and completes when back online', async ({
    phone,
}) => {
    const { page, context } = phone;
    const { client } = await phone.signIn();
    // An installed app has its files. A tab has them once they have loaded.
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);

    const id = await startAnalysis(page, { clip: MUAY_THAI_CLIP, discipline: 'kickboxing' });
    await waitForReport(page);
    await keepPoses(page, id, MUAY_THAI_CLIP);
    await expect(shownText(page, 'Waiting for connection')).toBeVisible();
    // The preview is a whole report, with the kicks that boxing discards from this clip.
    await expect(
        (await openTab(page, 'Punches')).getByRole('row', { name: /^Kick.* [1-9]$/ }),
    ).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /Red Corner Waiting for connection/)).toBeVisible();
    expect((await client.call('listAnalyses', {})).analyses).toEqual([]);

    await context.setOffline(false);
    await expect(button(page, /Red Corner Ready/)).toBeVisible();
    const { status, report } = await client.call('getAnalysis', { params: { id } });
    expect([status, report.discipline]).toEqual(['ready', 'kickboxing']);
});

test('an analysis resumes from its checkpoint after a reload and after Cancel', async ({
    phone,
}) => {
    const { page } = phone;
    const checkpoints = async () =>
        Object.entries(await readWriteTimes(page)).filter(([path]) => path.includes('scan-'));
    await phone.signIn();
    const id = await startAnalysis(page, { clip: WALKS_OUT_CLIP });

    await button(page, 'Cancel').click();
    await expect(heading(page, 'Analysis cancelled')).toBeVisible();
    await button(page, 'Resume').click();

    await expect.poll(checkpoints, { ...UNTIL_ANALYSED, intervals: [100] }).not.toEqual([]);
    const done = Object.fromEntries(await checkpoints());
    await page.reload();
    await expect(page.getByRole('progressbar', { name: 'Analysis progress' })).toBeVisible();

    await waitForReport(page);
    expect(await readWriteTimes(page)).toMatchObject(done);
    await keepPoses(page, id, WALKS_OUT_CLIP);
});
