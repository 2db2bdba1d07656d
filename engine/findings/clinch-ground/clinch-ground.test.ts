import { reportOn, rowsOf } from '~/test/bouts/report-on';

import { clinchEntryKind } from '../../measures/clinch-ground/clinch-entries';
import { clinchKind, groundKind } from '../../measures/clinch-ground/contact-time';
import { takedownKind } from '../../measures/clinch-ground/takedowns';

const clinch = (windows) => rowsOf(clinchKind, { clinch: windows }, { seenSec: 2 });
const ground = (windows) => rowsOf(groundKind, windows, { seenSec: 2 });

it('needs five windows in contact', () => {
    expect(reportOn(clinch(4), 'mma').tab('clinch_ground').state).toBe('not_assessed');
    expect(reportOn([...clinch(4), ...ground({ top: 1 })], 'mma').tab('clinch_ground').state).toBe(
        'assessed',
    );
});

it('keeps an unclear position out of both sides of the share', () => {
    const { finding } = reportOn(ground({ top: 2, bottom: 8, unclear: 5 }), 'bjj');
    expect(finding('clinch_ground.ground_time').text).toBe(
        'Was seen on the ground for 30 s of the 1:00 on camera (50%).',
    );
    expect(finding('clinch_ground.ground_position').text).toBe(
        'Underneath for 16 s of the 20 s on the ground in which the position was clear. For another 10 s it could not be told.',
    );
});

it('counts takedowns, and does not call unseen ones zero', () => {
    const takedownsIn = (rows) =>
        reportOn([...ground({ unclear: 6 }), ...rows], 'mma').finding('clinch_ground.takedowns');
    expect(takedownsIn(rowsOf(takedownKind, { bottom: 2, unclear: 1 })).text).toBe(
        'Went from the feet to the ground 3 times. Was seen to land underneath twice.',
    );
    expect(takedownsIn([]).reliability).toBe('not_assessed');
});

it('says who begins the clinch only from entries that showed it', () => {
    const { finding } = reportOn(
        [...clinch(8), ...rowsOf(clinchEntryKind, { target: 5, opponent: 1, unclear: 2 })],
        'muay_thai',
    );
    expect(finding('clinch_ground.clinch_entries').text).toContain('8 times');
    expect(finding('clinch_ground.clinch_starter').text).toContain('closes the distance: 5 of 6');
});

it('reports only the clinch in Muay Thai, whatever the device sent', () => {
    const { report } = reportOn(
        [...clinch(6), ...ground({ top: 6 }), ...rowsOf(takedownKind, { top: 1 })],
        'muay_thai',
    );
    const words = report.findings
        .filter(({ aspect }) => aspect === 'clinch_ground')
        .map(({ title, text }) => `${title}: ${text}`)
        .join();
    expect(words).toContain('in a clinch for 12 s');
    expect(words).not.toMatch(/ground|submission/);
});

it('states that grips and submissions are not assessed', () => {
    const { finding } = reportOn(ground({ top: 6 }), 'grappling');
    expect(finding('clinch_ground.grips_submissions')).toMatchObject({
        reliability: 'not_assessed',
        timestamps: [],
    });
});
