import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { type Step, StepList } from '@/components/feedback/step-list';
import { Card } from '@/components/layout/card';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import { goBack } from '@/helpers/go-back';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import { PHONE_CHECK_STEPS, type PhoneCheckUpdate } from '@/services/types';

const THREE_ROUNDS_MIN = 9;

type Updates = Partial<Record<PhoneCheckUpdate['step'], PhoneCheckUpdate>>;

const PhoneCheckScreen = () => {
    const { t } = useTranslation('account');
    const { checkPhone } = useServices();
    const analysing = useStore(useWorkspace().running, (running) => running !== null);
    const [updates, setUpdates] = useState<Updates>({});

    // A query, because its signal stops the check when the user leaves.
    const check = useQuery({
        queryKey: ['phone-check'],
        queryFn: async ({ signal }) => {
            setUpdates({});
            await checkPhone(
                (next) => setUpdates((last) => ({ ...last, [next.step]: next })),
                signal,
            );
            return null;
        },
        enabled: false,
        gcTime: 0,
    });

    const detailOf = (update?: PhoneCheckUpdate) => {
        if (update?.state === 'failed') return update.reason;
        if (update?.state !== 'passed') return undefined;
        return update.videoSecPerSec
            ? t('check.speed', { rate: update.videoSecPerSec.toFixed(1) })
            : t('check.passed', { seconds: update.tookSec.toFixed(1) });
    };
    const steps = PHONE_CHECK_STEPS.map((step): Step => ({
        label: t(`check.steps.${step}`),
        detail: detailOf(updates[step]),
        state: updates[step]?.state ?? 'waiting',
    }));
    const rate = updates.speed?.state === 'passed' ? updates.speed.videoSecPerSec : undefined;

    const run = (
        <Button
            label={t(check.isFetched ? 'check.again' : 'check.run')}
            disabled={analysing}
            busy={check.isFetching}
            onPress={() => check.refetch()}
        />
    );
    return (
        <Screen header={<Header onBack={goBack} />} title={t('check.title')} footer={run}>
            <Text tone="muted">{t('check.lead')}</Text>
            {analysing && <Notice kind="warning" message={t('check.busy')} />}
            <Card>
                <StepList steps={steps} />
            </Card>
            {check.error && (
                <Notice kind="danger" title={t('check.failed')} message={check.error.message} />
            )}
            {rate !== undefined && (
                <Card role="status" kind="accent">
                    <Text variant="heading" tone="onAccent">
                        {t('check.verdict')}
                    </Text>
                    <Text variant="small" tone="onAccent">
                        {t('check.estimate', { minutes: Math.ceil(THREE_ROUNDS_MIN / rate) })}
                    </Text>
                </Card>
            )}
        </Screen>
    );
};

export default PhoneCheckScreen;
