import { LoadingState } from '@/components/feedback/states';
import { Screen } from '@/components/layout/screen';
import { useVideo } from '@/hooks/use-video';

import { PlayerHeader } from './components/player-header';
import { PlayerView, type PlayerProps } from './components/player-view';

const PlayerScreen = (props: PlayerProps) => {
    const video = useVideo(props.analysis);
    if (video.loading) {
        return (
            <Screen header={<PlayerHeader analysis={props.analysis} />}>
                <LoadingState />
            </Screen>
        );
    }
    return <PlayerView key={video.uri} video={video} {...props} />;
};

export default PlayerScreen;
