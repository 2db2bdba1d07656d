import type { Span } from '~/contract/time';

import { between } from '../spans';
import { decodePiece, encodePiece } from './codec';
import type { Moment } from './moment';
import type { TrackStore } from './store';

/** Moments are kept in pages, so that the Player reads only what is near the playhead. */
export const MOMENT_PAGE_SEC = 12;

export const momentPageAt = (tSec: number): number => Math.floor(tSec / MOMENT_PAGE_SEC);

/** Replaces every page that the span touches. */
export const keepMoments = async (track: TrackStore, span: Span, moments: Moment[]) => {
    for (let page = momentPageAt(span.startSec); page * MOMENT_PAGE_SEC < span.endSec; page++) {
        const onPage = between(moments, page * MOMENT_PAGE_SEC, (page + 1) * MOMENT_PAGE_SEC);
        await track.write(`moments-${page}`, encodePiece(onPage));
    }
};

export const readMomentPage = async (track: TrackStore, page: number): Promise<Moment[]> =>
    decodePiece<Moment[]>(await track.read(`moments-${page}`)) ?? [];
