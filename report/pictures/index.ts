import type { Chart } from '~/contract/charts';
import type { Span } from '~/contract/time';

import { feetFigure } from './feet';
import { guardFigure } from './guard-figure';
import type { Picture } from './picture';
import { guardStrip, stanceStrip } from './strips';

export const pictureOf = (chart: Chart, stretch: Span): Picture => {
    switch (chart.kind) {
        case 'stance_ribbon':
            return stanceStrip(chart, stretch);
        case 'guard_timeline':
            return guardStrip(chart, stretch);
        case 'feet':
            return feetFigure(chart);
        case 'guard_figure':
            return guardFigure(chart);
        case 'shares':
            return chart;
    }
};
