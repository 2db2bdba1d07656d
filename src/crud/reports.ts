import { z } from 'zod';

import type { Files } from '@/services/types';
import { keyFramesSchema } from '~/contract/analysis';
import { type Measurement, measurementSchema } from '~/contract/measurement';
import { reportSchema } from '~/contract/report';
import { sightingSchema } from '~/contract/setup';

import type { Analyses } from './analyses';
import { pack, unpack } from './stored';

const keptReportSchema = keyFramesSchema.extend({
    report: reportSchema,
    /** Made on this device, and not yet confirmed by the server. */
    preview: z.boolean(),
    /** Empty on a device that did not do the analysis. */
    followed: z.array(sightingSchema),
});
export type KeptReport = z.infer<typeof keptReportSchema>;

const measurementsSchema = z.array(measurementSchema);

const POSTER_FILE = 'poster.jpg';
// Each revision has its own files, so a slow reply about an old one cannot overwrite a new one.
const reportFile = (revision: number) => `report-${revision}.json`;
const measurementsFile = (revision: number) => `measurements-${revision}.json`;

/** What is too large for a record: reports with their frames, and Measurements until they are sent. */
export const openReports = (files: Pick<Files, 'of'>, analyses: Analyses) => {
    const discard = async (id: string, revision: number) => {
        await files.of(id).remove(reportFile(revision));
        await files.of(id).remove(measurementsFile(revision));
    };

    return {
        read: async (id: string, revision: number) =>
            unpack(keptReportSchema, await files.of(id).readText(reportFile(revision))),

        keep: async (id: string, kept: KeptReport) => {
            const { revision, preview } = kept;
            await files.of(id).writeText(reportFile(revision), pack(keptReportSchema.parse(kept)));
            const deletedMeanwhile = analyses.get(id)?.deleted ?? true;
            if (deletedMeanwhile) return files.of(id).removeAll();

            const before = analyses.get(id)?.kept?.revision ?? revision;
            if (before <= revision) analyses.update(id, { kept: { revision, preview } });
            if (before !== revision) await discard(id, Math.min(before, revision));
        },

        /** The picture that stands for an analysis in the Library. */
        posterUri: (id: string) => files.of(id).imageUri(POSTER_FILE),

        keepPoster: (id: string, jpegBase64: string) =>
            files.of(id).writeImage(POSTER_FILE, jpegBase64),

        readMeasurements: async (id: string, revision: number) =>
            unpack(measurementsSchema, await files.of(id).readText(measurementsFile(revision))),

        /** Checked now, since what could not be read back would be analysed again without end. */
        keepMeasurements: (id: string, revision: number, measurements: Measurement[]) =>
            files
                .of(id)
                .writeText(
                    measurementsFile(revision),
                    pack(measurementsSchema.parse(measurements)),
                ),

        dropMeasurements: (id: string, revision: number) =>
            files.of(id).remove(measurementsFile(revision)),
    };
};

export type Reports = ReturnType<typeof openReports>;
