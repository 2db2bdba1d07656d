import { useLocalSearchParams } from 'expo-router';

import PlayerScreen from '@/screens/player';
import { WithAnalysis } from '@/screens/with-analysis';
import { videoTimeSchema } from '~/contract/time';

const PlayerRoute = () => {
    const { t, finding, slow } = useLocalSearchParams<{
        t?: string;
        finding?: string;
        slow?: string;
    }>();
    return (
        <WithAnalysis>
            {(analysis) => (
                <PlayerScreen
                    analysis={analysis}
                    tSec={videoTimeSchema.safeParse(Number(t)).data}
                    findingId={finding}
                    slow={slow === '1'}
                />
            )}
        </WithAnalysis>
    );
};

export default PlayerRoute;
