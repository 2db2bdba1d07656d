import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { LoadingState } from '@/components/feedback/states';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import { goBack } from '@/helpers/go-back';
import { paths } from '@/helpers/paths';
import { useAccount, useRestorePurchases } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { useWorkspace } from '@/hooks/use-workspace';

import { type Offer, Offers } from './components/offers';
import { Pitch } from './components/pitch';

const PaywallScreen = ({ draftId }: { draftId?: string }) => {
    const { t } = useTranslation(['paywall', 'common']);
    const { billing } = useServices();
    const { membership } = useWorkspace();
    const { account, accessNow } = useAccount();
    const toast = useToast();
    const { trialAvailable } = account.entitlement;
    const [offer, setOffer] = useState<Offer>(trialAvailable ? 'trial' : 'monthly');

    const store = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
    const plans = store.data ?? [];
    const onOffer = offer === 'trial' ? trialAvailable : plans.some(({ id }) => id === offer);

    const goOn = () => (draftId ? router.replace(paths.fighterPick(draftId)) : goBack());
    const restore = useRestorePurchases(goOn);
    const take = useMutation({
        mutationFn: (taken: Offer) =>
            taken === 'trial' ? membership.startTrial() : membership.purchase(taken),
    });
    const takeOffer = () => {
        restore.reset();
        take.mutate(offer, {
            onSuccess: (changed) => {
                if (!changed) return;
                toast(t(offer === 'trial' ? 'trial.started' : 'subscribed'));
                goOn();
            },
        });
    };

    const error = restore.error ?? take.error;
    const footer = (
        <>
            {error && <Notice kind="danger" title={t('unchanged')} message={error.message} />}
            <Button
                label={t(offer === 'trial' ? 'trial.action' : 'subscribe')}
                disabled={!onOffer}
                busy={take.isPending}
                onPress={takeOffer}
            />
        </>
    );
    return (
        <Screen header={<Header onClose={goBack} />} footer={footer}>
            <Pitch access={accessNow()} />
            <Offers trial={trialAvailable} plans={plans} chosen={offer} onChoose={setOffer} />
            {store.isPending && <LoadingState label={t('loading')} />}
            {store.error && (
                <Notice
                    kind="danger"
                    title={t('storeFailed')}
                    message={store.error.message}
                    action={{ label: t('retry'), onPress: () => void store.refetch() }}
                />
            )}
            {store.data?.length === 0 && <Notice message={t('unavailable')} />}
            {plans.length > 0 && (
                <Text variant="caption" tone="muted" center>
                    {t('renewal')}
                </Text>
            )}
            <Button
                kind="quiet"
                size="small"
                label={t('common:restore.label')}
                busy={restore.isPending}
                onPress={() => restore.mutate()}
            />
        </Screen>
    );
};

export default PaywallScreen;
