import { useEffect, useState } from 'react';

import { useServices } from './use-services';

/**
 * The latest quick picture that has arrived, while the time may move faster than they do. One that
 * fails is not shown: the exact frame that follows it reports the cause.
 */
export const usePreview = (videoName: string, tSec: number | null): string | null => {
    const { previews } = useServices();
    const [uri, setUri] = useState<string | null>(null);
    useEffect(() => {
        if (tSec === null) return;
        previews.near(videoName, tSec).then(
            (near) => setUri((last) => near ?? last),
            () => setUri(null),
        );
    }, [previews, videoName, tSec]);
    return tSec === null ? null : uri;
};
