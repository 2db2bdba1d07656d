import { aspectSchema } from '~/contract/disciplines';
import type { Finding } from '~/contract/report';

/** A plain assessed finding. Its id, such as "hands.drop", names its tab. */
export const aFinding = (id: string, change: Partial<Finding> = {}): Finding => ({
    id,
    aspect: aspectSchema.parse(id.split('.')[0]),
    title: id,
    text: `Text of ${id}.`,
    reliability: 'high',
    reliabilityReason: 'Clear readings.',
    timestamps: [10],
    focus: 'fighter',
    figures: [],
    importance: 0.5,
    ...change,
});
