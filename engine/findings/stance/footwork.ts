import { footworkKind, type Footwork } from '../../measures/stance/footwork';
import { atTrueSpeed, type Evidence } from '../evidence';
import { postureFinding, type Classed } from './posture';

export const footworkRows = (evidence: Evidence): Classed<Footwork>[] =>
    atTrueSpeed(evidence.rows(footworkKind), evidence).map((row) => ({ ...row, kind: row.value }));

export const footwork = postureFinding({
    name: 'footwork',
    title: 'Footwork',
    needs: 'quiet spells with both feet in view',
    outOf: 'quiet spells',
    rows: footworkRows,
    classes: {
        bouncing: {
            label: 'Bouncing',
            habit: 'Bounces in a rhythm',
            importance: 0.45,
            idea: 'Time the bounce and attack on the way up.',
        },
        stepping: { label: 'Stepping', habit: 'Steps, without a steady bounce', importance: 0 },
        planted: {
            label: 'Planted',
            habit: 'Stands with the feet planted',
            importance: 0.45,
            idea: 'Change the angle so that the feet have to reset.',
        },
    },
});
