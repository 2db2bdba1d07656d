import { ASPECT_LABELS, DISCIPLINES } from '~/contract/disciplines';
import { WALKS_OUT_CLIP } from '~/test/bouts/clips/walks-out';

import { expect, test } from './harness/fixtures';
import { analyseFromKeptPoses } from './harness/kept-poses';
import { openTab } from './harness/steps';

test('check 5: with the fighter in view for 20 s, every aspect is not assessed and says why', async ({
    phone,
}) => {
    const { page } = phone;
    const { client } = await phone.signIn();
    const id = await analyseFromKeptPoses(page, { clip: WALKS_OUT_CLIP, discipline: 'mma' });

    for (const aspect of DISCIPLINES.mma.tabs) {
        const panel = await openTab(page, ASPECT_LABELS[aspect]);
        await expect(panel.getByRole('heading')).toHaveText(['Not assessed']);
        await expect(panel).toContainText(/\d+% of the time/);
        await expect(panel.getByRole('button')).toHaveCount(0);
    }
    const { report } = await client.call('getAnalysis', { params: { id } });
    expect(report.punchStats).toEqual([]);
    expect(report.findings.flatMap(({ timestamps }) => timestamps)).toEqual([]);
    // The fighter was followed while in view: the cause is the footage, not a lost track.
    expect(report.viewSec.usable).toBeGreaterThan(10);
});
