import { range } from 'd3-array';

import type { Span } from '~/contract/time';

import { between } from '../spans';
import { decodePiece, encodePiece } from './codec';
import type { Moment } from './moment';
import type { TrackStore } from './store';

/** Moments are kept in pages, so that the Player reads only what is near the playhead. */
export const MOMENT_PAGE_SEC = 12;

export const momentPageAt = (tSec: number): number => Math.floor(tSec / MOMENT_PAGE_SEC);

/** Every page that the span touches, with its name in the track. */
export const encodeMomentPages = (span: Span, moments: Moment[]): [string, Uint8Array][] =>
    range(momentPageAt(span.startSec), span.endSec / MOMENT_PAGE_SEC).map((page) => [
        `moments-${page}`,
        encodePiece(between(moments, page * MOMENT_PAGE_SEC, (page + 1) * MOMENT_PAGE_SEC)),
    ]);

export const readMomentPage = async (track: TrackStore, page: number): Promise<Moment[]> =>
    decodePiece<Moment[]>(await track.read(`moments-${page}`)) ?? [];
