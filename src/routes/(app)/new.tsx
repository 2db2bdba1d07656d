import { useLocalSearchParams } from 'expo-router';

import { useAnalysis } from '@/hooks/use-analyses';
import NewAnalysisScreen from '@/screens/new-analysis';

const NewAnalysisRoute = () => {
    const analysis = useAnalysis(useLocalSearchParams<{ draft?: string }>().draft);
    return <NewAnalysisScreen draft={analysis?.status === 'draft' ? analysis : undefined} />;
};

export default NewAnalysisRoute;
