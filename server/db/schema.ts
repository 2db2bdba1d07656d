import { sql } from 'drizzle-orm';
import {
    bigint,
    boolean,
    date,
    doublePrecision,
    index,
    integer,
    json,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import type { PlanId } from '~/contract/account';
import type { AnalysisSummary } from '~/contract/analysis';
import type { Discipline } from '~/contract/disciplines';
import type { Measurement } from '~/contract/measurement';
import type { Report } from '~/contract/report';
import type { Bout, PictureBox } from '~/contract/setup';
import type { SharedVideoState } from '~/contract/share';

const moment = () => timestamp({ withTimezone: true });
const bytes = () => bigint({ mode: 'number' });
const ofUser = () =>
    uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' });
const ofAnalysis = () =>
    uuid()
        .notNull()
        .references(() => analyses.id, { onDelete: 'cascade' });

/** Shared with the sister app, so it holds nothing that is Tapework's. */
export const users = pgTable('users', {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    createdAt: moment().notNull().defaultNow(),
});

export const signInCodes = pgTable('sign_in_codes', {
    email: text().primaryKey(),
    salt: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: moment().notNull(),
});

export const sessions = pgTable(
    'sessions',
    { tokenHash: text().primaryKey(), userId: ofUser(), createdAt: moment().notNull() },
    (table) => [index('sessions_user').on(table.userId)],
);

/** A migration makes it unlogged, since every request writes to it. */
export const rateCounters = pgTable(
    'rate_counters',
    {
        subject: text().notNull(),
        name: text().notNull(),
        count: integer().notNull(),
        resetsAt: moment().notNull(),
    },
    (table) => [primaryKey({ columns: [table.subject, table.name] })],
);

export const trials = pgTable('trials', {
    userId: ofUser().primaryKey(),
    endsAt: moment().notNull(),
});

export const purchases = pgTable(
    'purchases',
    {
        purchaseId: text().primaryKey(),
        userId: ofUser(),
        planId: text().$type<PlanId>().notNull(),
        state: text().$type<'active' | 'grace'>().notNull(),
        endsAt: moment().notNull(),
        /** The end of the last period that was seen paid. Grace does not move it. */
        paidUntil: moment(),
        renews: boolean().notNull(),
    },
    (table) => [index('purchases_user').on(table.userId)],
);

export const analyses = pgTable(
    'analyses',
    {
        id: uuid().primaryKey(),
        // No cascade: deleting a user past this server would leave their videos on the volume.
        userId: uuid()
            .notNull()
            .references(() => users.id),
        opponentName: text().notNull(),
        discipline: text().$type<Discipline>().notNull(),
        fightDate: date(),
        video: json().$type<AnalysisSummary['video']>().notNull(),
        status: text().$type<AnalysisSummary['status']>().notNull().default('uploading'),
        failureReason: text(),
        /** A revision is uploaded, then accepted by `generate`, then shown. */
        uploadRevision: integer().notNull().default(0),
        acceptedRevision: integer().notNull().default(0),
        revision: integer().notNull().default(0),
        /** Of the accepted revision. */
        bout: json().$type<Bout>(),
        attempts: integer().notNull().default(0),
        hiddenFindingIds: json().$type<string[]>().notNull().default([]),
        version: integer().notNull().default(1),
        createdAt: moment().notNull(),
        updatedAt: moment().notNull(),
    },
    (table) => [
        index('analyses_user').on(table.userId),
        index('analyses_generating')
            .on(table.id)
            .where(sql`status = 'generating'`),
    ],
);
export type AnalysisRow = typeof analyses.$inferSelect;

/** Tells the user's other devices of a delete, and stops them from bringing it back. */
export const deletedAnalyses = pgTable(
    'deleted_analyses',
    { userId: ofUser(), id: uuid().notNull() },
    (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export const measurementBatches = pgTable(
    'measurement_batches',
    {
        analysisId: ofAnalysis(),
        revision: integer().notNull(),
        batch: integer().notNull(),
        measurements: json().$type<Measurement[]>().notNull(),
    },
    (table) => [primaryKey({ columns: [table.analysisId, table.revision, table.batch] })],
);

export const keyFrames = pgTable(
    'key_frames',
    {
        analysisId: ofAnalysis(),
        revision: integer().notNull(),
        index: integer().notNull(),
        tSec: doublePrecision().notNull(),
        box: json().$type<PictureBox>(),
        fileHandle: text().notNull(),
    },
    (table) => [primaryKey({ columns: [table.analysisId, table.revision, table.index] })],
);

/** The Findings, Phases and PunchStats of the revision that is shown. */
export const reports = pgTable('reports', {
    analysisId: ofAnalysis().primaryKey(),
    report: json().$type<Report>().notNull(),
});

/** For each device, its last write to a note and the revision that this made. */
type NoteWriters = Record<string, { sequence: number; revision: number }>;

export const notes = pgTable(
    'notes',
    {
        id: uuid().primaryKey(),
        analysisId: ofAnalysis(),
        tSec: doublePrecision().notNull(),
        text: text().notNull(),
        revision: integer().notNull(),
        deleted: boolean().notNull(),
        writers: json().$type<NoteWriters>().notNull(),
        createdAt: moment().notNull(),
        updatedAt: moment().notNull(),
    },
    (table) => [index('notes_analysis').on(table.analysisId)],
);
export type NoteRow = typeof notes.$inferSelect;

export const shares = pgTable(
    'shares',
    {
        id: uuid().primaryKey(),
        analysisId: ofAnalysis(),
        token: text().notNull().unique(),
        revoked: boolean().notNull().default(false),
        video: text().$type<SharedVideoState>().notNull(),
        videoBytes: bytes(),
        receivedBytes: bytes().notNull(),
        /** The copy without metadata. The upload itself is never served. */
        videoFileHandle: text(),
        attempts: integer().notNull(),
        lastPieceAt: moment().notNull(),
        createdAt: moment().notNull(),
        videoExpiresAt: moment().notNull(),
    },
    (table) => [
        index('shares_analysis').on(table.analysisId),
        uniqueIndex('shares_one_live')
            .on(table.analysisId)
            .where(sql`not revoked`),
        index('shares_video').on(table.video),
    ],
);
export type ShareRow = typeof shares.$inferSelect;
