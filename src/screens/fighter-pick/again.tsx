import { Redirect } from 'expo-router';

import type { Analysis } from '@/crud/records';
import { screenFor } from '@/helpers/paths';
import { useAccount } from '@/hooks/use-account';
import { useCorrections } from '@/hooks/use-corrections';
import { useVideo } from '@/hooks/use-video';

import { Repicker } from './components/repicker';

/** Once there is a report this is a correction, which needs no plan. */
const PickAgainScreen = ({ analysis }: { analysis: Analysis }) => {
    const { localVideo, kept } = analysis;
    const { accessNow } = useAccount();
    const { loading } = useVideo(analysis);
    const corrections = useCorrections(analysis);
    if (loading) return null;
    const allowed = kept !== null || accessNow() === 'allowed';
    if (!allowed || !corrections || !localVideo) return <Redirect href={screenFor(analysis)} />;
    return <Repicker analysis={analysis} videoName={localVideo.name} corrections={corrections} />;
};

export default PickAgainScreen;
