import ProgressScreen from '@/screens/progress';
import { WithAnalysis } from '@/screens/with-analysis';

const ProgressRoute = () => (
    <WithAnalysis>{(analysis) => <ProgressScreen analysis={analysis} />}</WithAnalysis>
);

export default ProgressRoute;
