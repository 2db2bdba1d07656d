import { Redirect } from 'expo-router';

import type { Analysis } from '@/crud/records';
import { paths, screenFor } from '@/helpers/paths';
import { useAccount } from '@/hooks/use-account';

import { Picker } from './components/picker';

/** Every way to start an analysis passes through here, so this is where access is asked for. */
const FighterPickScreen = ({ analysis }: { analysis: Analysis }) => {
    const { id, status, localVideo } = analysis;
    const { accessNow } = useAccount();
    if (status !== 'draft') return <Redirect href={screenFor(analysis)} />;
    if (accessNow() !== 'allowed') return <Redirect href={paths.paywallFor(id)} />;
    if (!localVideo) return <Redirect href={paths.editDraft(id)} />;
    return <Picker analysis={analysis} videoName={localVideo.name} />;
};

export default FighterPickScreen;
