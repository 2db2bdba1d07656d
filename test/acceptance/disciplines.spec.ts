import { sum } from 'd3-array';

import { MUAY_THAI_CLIP } from '~/test/bouts/clips/muay-thai';

import { expect, test } from './harness/fixtures';
import { analyseFromKeptPoses } from './harness/kept-poses';
import { openTab } from './harness/steps';

const thrown = (type) =>
    MUAY_THAI_CLIP.script.target.filter(({ strike }) => strike === type).length;

const analyseAs = async (phone, discipline) => {
    const { client } = await phone.signIn();
    const id = await analyseFromKeptPoses(phone.page, { clip: MUAY_THAI_CLIP, discipline });
    return (await client.call('getAnalysis', { params: { id } })).report;
};

test('check 2: a boxing report has no kicks and no Clinch/Ground tab', async ({ phone }) => {
    const { page } = phone;
    expect(thrown('kick')).toBeGreaterThan(0);
    const report = await analyseAs(phone, 'boxing');

    await expect(page.getByRole('tab')).toHaveText([
        'Stance',
        'Hands',
        'Punches',
        'Movement',
        'Pressure',
    ]);
    const punches = await openTab(page, 'Punches');
    await expect(punches.getByRole('table')).toBeVisible();
    await expect(punches).not.toContainText(/kick|knee|elbow/i);

    expect(report.punchStats.map(({ type }) => type)).not.toContain('kick');
    // Nor do the kicks come back under another name.
    const counted = sum(report.punchStats, ({ count }) => count);
    expect(counted).toBeGreaterThan(0);
    expect(counted).toBeLessThan(thrown('jab') + thrown('cross') + thrown('kick'));
});

test('check 3: a Muay Thai report counts the elbows', async ({ phone }) => {
    const { page } = phone;
    const report = await analyseAs(phone, 'muay_thai');

    const elbows = sum(report.punchStats, ({ type, count }) => (type === 'elbow' ? count : 0));
    expect(elbows).toBeGreaterThanOrEqual(thrown('elbow') / 2);
    expect(elbows).toBeLessThanOrEqual(thrown('elbow'));

    const punches = await openTab(page, 'Punches');
    const row = punches.getByRole('row', { name: /^Elbow/ });
    await expect(row.getByRole('cell').last()).toHaveText(String(elbows));
    await expect(page.getByRole('tab', { name: 'Clinch/Ground' })).toBeAttached();
});
