import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { paths } from '@/helpers/paths';
import { useAccount } from '@/hooks/use-account';
import { useOffline } from '@/hooks/use-workspace';

import { describePlan } from '../describe-plan';

export const PlanCard = () => {
    const { t } = useTranslation(['account', 'common']);
    const { account, accessNow } = useAccount();
    const offline = useOffline();
    const access = accessNow();
    const { title, detail } = describePlan(t, account.entitlement, access);
    const subscribed = access === 'grace' || (access === 'allowed' && account.entitlement.renews);

    return (
        <Card>
            <Stack gap={1}>
                <Text variant="small" tone="muted">
                    {account.email}
                </Text>
                <Text
                    role="heading"
                    variant="figure"
                    tone={access === 'grace' ? 'warning' : 'text'}
                >
                    {title}
                </Text>
                <Text variant="small">{detail}</Text>
                {offline && (
                    <Text variant="caption" tone="muted">
                        {t('plan.cached')}
                    </Text>
                )}
            </Stack>
            {!subscribed && (
                <Button
                    size="small"
                    label={t('plan.see')}
                    onPress={() => router.push(paths.paywall)}
                />
            )}
        </Card>
    );
};
