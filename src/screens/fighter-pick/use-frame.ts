import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePreview } from '@/hooks/use-preview';
import { useServices } from '@/hooks/use-services';
import type { FighterPick } from '~/contract/setup';

/** The frame on show: a good one at first, previews while scrubbing, then the exact one with its people. */
export const useFrame = (videoName: string, firstSec?: number) => {
    const { analyser } = useServices();
    const [askedSec, setAskedSec] = useState(firstSec);
    const [tapped, setTapped] = useState<FighterPick | null>(null);
    const [draggedSec, setDraggedSec] = useState<number | null>(null);
    const { data, error, isFetching, refetch } = useQuery({
        queryKey: ['pick-frame', videoName, askedSec],
        queryFn: () => analyser.pickFrame(videoName, askedSec, { needsBoth: true }),
        placeholderData: keepPreviousData,
    });
    const previewUri = usePreview(videoName, draggedSec ?? (isFetching ? askedSec : null) ?? null);
    const people = data && draggedSec === null && !isFetching ? data.people : null;

    return {
        still: data?.still,
        previewUri,
        /** `null` while the picture is not the one that they were found in. */
        people,
        /** A tap counts only in the frame that it was made in. */
        pick: people?.find((person) => person === tapped) ?? null,
        tap: setTapped,
        searching: isFetching,
        error,
        tSec: askedSec ?? data?.still.tSec ?? 0,
        drag: setDraggedSec,
        goTo: (tSec: number) => {
            setDraggedSec(null);
            setAskedSec(tSec);
        },
        retry: () => void refetch(),
    };
};

export type Frame = ReturnType<typeof useFrame>;
