import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useAccountRefresh } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';

import { DeviceRows } from './components/device-rows';
import { LeaveRows } from './components/leave-rows';
import { PlanCard } from './components/plan-card';
import { SubscriptionRows } from './components/subscription-rows';
import { ThemeCard } from './components/theme-card';

const AccountScreen = () => {
    const { t } = useTranslation('account');
    const { slots } = useServices();
    useAccountRefresh();
    return (
        <Screen header={<Header />} title={t('title')} tabbed>
            <PlanCard />
            <SubscriptionRows />
            <ThemeCard />
            <DeviceRows />
            <LeaveRows />
            {slots.UnderAccount && <slots.UnderAccount />}
        </Screen>
    );
};

export default AccountScreen;
