import type { TFunction } from 'i18next';

import type { Access } from '@/helpers/access';
import type { Entitlement } from '~/contract/account';
import { TRIAL_DAYS } from '~/contract/limits';
import { formatDate } from '~/report/labels';

export const describePlan = (
    t: TFunction<['account', 'common']>,
    { state, planId, endsAt, renews }: Entitlement,
    access: Access,
): { title: string; detail: string } => {
    const date = endsAt ? formatDate(endsAt) : '';
    if (access === 'new') {
        return { title: t('plan.none'), detail: t('plan.trialOffer', { days: TRIAL_DAYS }) };
    }
    if (access === 'ended') return { title: t('plan.none'), detail: t('plan.ended', { date }) };
    if (access === 'grace') return { title: t('plan.grace'), detail: t('plan.graceDetail') };
    if (state === 'trial' || !planId) {
        return { title: t('plan.trial'), detail: t('plan.trialEnds', { date }) };
    }
    return {
        title: t('plan.named', { plan: t(`common:plans.${planId}`) }),
        detail: t(renews ? 'plan.renews' : 'plan.ends', { date }),
    };
};
