import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { Analysis } from '@/crud/records';
import { momentPageAt, readMomentPage } from '~/engine/track/kept-moments';
import type { Moment } from '~/engine/track/moment';

import { useServices } from './use-services';

const joinPages = (pages: UseQueryResult<Moment[]>[]) => pages.flatMap(({ data }) => data ?? []);

/** What was read on the frames around a time, in order. Empty where this device has no pose track. */
export const useMoments = ({ id, kept }: Analysis, tSec: number): Moment[] => {
    const { files } = useServices();
    const at = momentPageAt(tSec);
    return useQueries({
        queries: [at - 1, at, at + 1]
            .filter((page) => page >= 0)
            .map((page) => ({
                queryKey: ['moments', id, kept?.revision, page],
                queryFn: () => readMomentPage(files.of(id).track, page),
                structuralSharing: false,
            })),
        combine: joinPages,
    });
};
