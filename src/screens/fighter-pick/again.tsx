import { Redirect } from 'expo-router';

import type { Analysis } from '@/crud/records';
import { screenFor } from '@/helpers/paths';
import { useCorrections } from '@/hooks/use-corrections';
import { useVideo } from '@/hooks/use-video';

import { Repicker } from './components/repicker';

/** Picking again is a correction, so it needs no plan. */
const PickAgainScreen = ({ analysis }: { analysis: Analysis }) => {
    const { localVideo } = analysis;
    const { loading } = useVideo(analysis);
    const corrections = useCorrections(analysis);
    if (loading) return null;
    if (!corrections || !localVideo) return <Redirect href={screenFor(analysis)} />;
    return <Repicker analysis={analysis} videoName={localVideo.name} corrections={corrections} />;
};

export default PickAgainScreen;
