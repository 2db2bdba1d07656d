import { z } from 'zod';

export const disciplineSchema = z.enum([
    'boxing',
    'kickboxing',
    'muay_thai',
    'mma',
    'bjj',
    'grappling',
    'k1',
]);
export type Discipline = z.infer<typeof disciplineSchema>;

export const aspectSchema = z.enum([
    'stance',
    'hands',
    'punches',
    'movement',
    'pressure',
    'clinch_ground',
]);
export type Aspect = z.infer<typeof aspectSchema>;

export const ASPECT_LABELS: Record<Aspect, string> = {
    stance: 'Stance',
    hands: 'Hands',
    punches: 'Punches',
    movement: 'Movement',
    pressure: 'Pressure',
    clinch_ground: 'Clinch/Ground',
};

export const strikeTypeSchema = z.enum([
    'jab',
    'cross',
    'hook',
    'uppercut',
    'overhand',
    'elbow',
    'kick',
    'knee',
    'other',
]);
export type StrikeType = z.infer<typeof strikeTypeSchema>;

export interface DisciplineRules {
    label: string;
    /** The report's tabs, in order. */
    tabs: readonly Aspect[];
    /** What is counted. "other" is a punch of unclear type, never a discarded strike. */
    strikes: readonly StrikeType[];
    gloves: 'padded' | 'open';
    clinch: boolean;
    ground: boolean;
}

const PUNCHES = ['jab', 'cross', 'hook', 'uppercut', 'overhand', 'other'] as const;
const STANDING_TABS = ['stance', 'hands', 'punches', 'movement', 'pressure'] as const;

const BOXING = {
    tabs: STANDING_TABS,
    strikes: PUNCHES,
    gloves: 'padded',
    clinch: false,
    ground: false,
} as const;
const KICKBOXING = { ...BOXING, strikes: [...PUNCHES, 'kick', 'knee'] } as const;
const MUAY_THAI = {
    tabs: [...STANDING_TABS, 'clinch_ground'],
    strikes: strikeTypeSchema.options,
    gloves: 'padded',
    clinch: true,
    ground: false,
} as const;
const GRAPPLING = {
    tabs: ['clinch_ground', ...STANDING_TABS],
    strikes: [],
    gloves: 'open',
    clinch: true,
    ground: true,
} as const;

export const DISCIPLINES: Record<Discipline, DisciplineRules> = {
    boxing: { label: 'Boxing', ...BOXING },
    kickboxing: { label: 'Kickboxing', ...KICKBOXING },
    muay_thai: { label: 'Muay Thai', ...MUAY_THAI },
    mma: { label: 'MMA', ...MUAY_THAI, gloves: 'open', ground: true },
    bjj: { label: 'BJJ', ...GRAPPLING },
    grappling: { label: 'Grappling', ...GRAPPLING },
    k1: { label: 'K-1', ...KICKBOXING },
};
