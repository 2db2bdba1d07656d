import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { type Step, StepList } from '@/components/feedback/step-list';
import { Card } from '@/components/layout/card';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Analysis } from '@/crud/records';
import { useActivity } from '@/hooks/use-activity';
import { useWorkspace } from '@/hooks/use-workspace';

import { ProgressFrame } from './progress-frame';

const STAGES = ['analysing', 'uploading', 'generating'] as const;

export const UnderWay = ({ analysis }: { analysis: Analysis }) => {
    const { t } = useTranslation(['progress', 'common']);
    const { analyses } = useWorkspace();
    const { state, label, percent, timeLeft } = useActivity(analysis);

    const queued = state === 'queued';
    const reached = STAGES.findIndex((stage) => stage === state);
    const steps = STAGES.map((stage, index): Step => ({
        label: t(`steps.${stage}`),
        state: index < reached ? 'passed' : index === reached ? 'running' : 'waiting',
    }));

    const cancel = analysis.status === 'analysing' && (
        <Button kind="secondary" label={t('cancel')} onPress={() => analyses.cancel(analysis.id)} />
    );
    return (
        <ProgressFrame analysis={analysis} footer={cancel}>
            <Card>
                <Row gap={2} align="baseline" justify="space-between" wrap>
                    <Text role="heading" variant="display" tabular>
                        {queued ? label : t('common:percent', { percent })}
                    </Text>
                    <Text variant="small" tone="muted">
                        {state === 'analysing' ? timeLeft : t(queued ? 'queued' : 'finishing')}
                    </Text>
                </Row>
                <Stack gap={5}>
                    <ProgressBar value={percent / 100} label={t('bar')} />
                    <StepList steps={steps} />
                </Stack>
            </Card>
            <Notice title={t('background.title')} message={t('background.message')} />
        </ProgressFrame>
    );
};
