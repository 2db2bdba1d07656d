import PickAgainScreen from '@/screens/fighter-pick/again';
import { WithAnalysis } from '@/screens/with-analysis';

const PickAgainRoute = () => (
    <WithAnalysis>{(analysis) => <PickAgainScreen analysis={analysis} />}</WithAnalysis>
);

export default PickAgainRoute;
