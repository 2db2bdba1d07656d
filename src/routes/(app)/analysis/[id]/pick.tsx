import FighterPickScreen from '@/screens/fighter-pick';
import { WithAnalysis } from '@/screens/with-analysis';

const FighterPickRoute = () => (
    <WithAnalysis>{(analysis) => <FighterPickScreen analysis={analysis} />}</WithAnalysis>
);

export default FighterPickRoute;
