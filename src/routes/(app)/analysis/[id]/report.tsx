import ReportScreen from '@/screens/report';
import { WithAnalysis } from '@/screens/with-analysis';

const ReportRoute = () => (
    <WithAnalysis>{(analysis) => <ReportScreen analysis={analysis} />}</WithAnalysis>
);

export default ReportRoute;
