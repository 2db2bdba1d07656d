import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Analysis } from '@/crud/records';
import type { KeptVideo } from '@/services/types';
import { newAnalysisSchema } from '~/contract/analysis';
import { disciplineSchema } from '~/contract/disciplines';

/** The server's own rules, with wording for the two choices that start empty. */
export const formSchema = (t: TFunction<'newAnalysis'>) =>
    newAnalysisSchema.pick({ opponentName: true, fightDate: true }).extend({
        video: z.custom<KeptVideo>(Boolean, { error: t('video.needed'), abort: false }),
        discipline: z.enum(disciplineSchema.options, t('disciplineNeeded')),
    });

export type FormValues = z.infer<ReturnType<typeof formSchema>>;

export const startingValues = (draft: Analysis | undefined): Partial<FormValues> => ({
    video: draft?.localVideo ? { ...draft.localVideo, label: null } : undefined,
    opponentName: draft?.opponentName ?? '',
    discipline: draft?.discipline,
    fightDate: draft?.fightDate ?? null,
});
