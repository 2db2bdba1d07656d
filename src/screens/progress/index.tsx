import { Redirect } from 'expo-router';
import { useEffect } from 'react';

import type { Analysis } from '@/crud/records';
import { screenFor } from '@/helpers/paths';
import { useActivity } from '@/hooks/use-activity';
import { useServices } from '@/hooks/use-services';

import { Stopped } from './components/stopped';
import { UnderWay } from './components/under-way';

const ProgressScreen = ({ analysis }: { analysis: Analysis }) => {
    const { haptics } = useServices();
    const { state } = useActivity(analysis);
    // With no connection the preview is ready to read, and it says what it is waiting for.
    const readable = state === 'ready' || state === 'waiting';

    useEffect(() => {
        if (readable) haptics.success();
    }, [readable, haptics]);

    if (readable || state === 'draft') return <Redirect href={screenFor(analysis)} />;
    if (state === 'failed' || state === 'cancelled') {
        return <Stopped analysis={analysis} state={state} />;
    }
    return <UnderWay analysis={analysis} />;
};

export default ProgressScreen;
