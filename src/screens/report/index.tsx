import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState } from '@/components/feedback/states';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import type { Analysis } from '@/crud/records';
import { goBack } from '@/helpers/go-back';
import { useCorrections } from '@/hooks/use-corrections';
import { useReport } from '@/hooks/use-report';

import { ActivityNotice } from './components/activity-notice';
import { ReportActions } from './components/report-actions';
import { ReportView } from './components/report-view';
import { OpenReportContext } from './hooks/use-open-report';

const ReportScreen = ({ analysis }: { analysis: Analysis }) => {
    const { t } = useTranslation('report');
    const { data, isError, refetch } = useReport(analysis);
    const corrections = useCorrections(analysis);

    if (!data) {
        return (
            <Screen header={<Header title={analysis.opponentName} onBack={goBack} />}>
                {isError ? (
                    <ErrorState title={t('failed')} message={t('failedDetail')} onRetry={refetch} />
                ) : (
                    <LoadingState />
                )}
            </Screen>
        );
    }
    return (
        <OpenReportContext value={{ ...data, analysis, corrections }}>
            <ReportView
                header={
                    <>
                        <Header onBack={goBack} actions={<ReportActions />} />
                        <ActivityNotice />
                    </>
                }
            />
        </OpenReportContext>
    );
};

export default ReportScreen;
