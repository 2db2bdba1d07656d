import { skipToken, useQuery } from '@tanstack/react-query';

import type { Analysis } from '@/crud/records';

import { useServices } from './use-services';

/** Exact frames of this device's copy of the video. */
export const useStills = ({ localVideo }: Analysis, times: number[], longSidePx: number) => {
    const { analyser } = useServices();
    const name = localVideo?.name;
    return useQuery({
        queryKey: ['stills', name, times, longSidePx],
        queryFn: name ? () => analyser.stills(name, times, longSidePx) : skipToken,
    });
};
