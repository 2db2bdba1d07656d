import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { Plan } from '@/services/billing';
import type { PlanId } from '~/contract/account';
import { TRIAL_DAYS } from '~/contract/limits';

export type Offer = PlanId | 'trial';

interface OffersProps {
    trial: boolean;
    plans: Plan[];
    chosen: Offer;
    onChoose(offer: Offer): void;
}

const styles = StyleSheet.create((theme) => ({
    offer: (chosen: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2.5),
        borderRadius: theme.radius.tile,
        borderWidth: 2,
        borderColor: chosen ? theme.colors.accent : theme.colors.surface,
        backgroundColor: theme.colors.surface,
    }),
}));

export const Offers = ({ trial, plans, chosen, onChoose }: OffersProps) => {
    const { t } = useTranslation(['paywall', 'common']);
    const free = {
        id: 'trial' as const,
        label: t('trial.label', { days: TRIAL_DAYS }),
        detail: t('trial.detail'),
        price: t('trial.price'),
    };
    const paid = plans.map((plan) => ({
        ...plan,
        label: t(`common:plans.${plan.id}`),
        detail: t(`period.${plan.id}`),
    }));
    const offers = trial ? [free, ...paid] : paid;
    if (offers.length === 0) return null;

    return (
        <Stack role="radiogroup" aria-label={t('plans')} gap={2}>
            {offers.map(({ id, label, detail, price }) => (
                <Touchable
                    key={id}
                    role="radio"
                    aria-checked={id === chosen}
                    onPress={() => onChoose(id)}
                    style={styles.offer(id === chosen)}
                >
                    <Icon
                        as={id === chosen ? CircleCheck : Circle}
                        tone={id === chosen ? 'accentText' : 'faint'}
                    />
                    <Stack grow>
                        <Text variant="bodyStrong">{label}</Text>
                        <Text variant="caption" tone="muted">
                            {detail}
                        </Text>
                    </Stack>
                    <Text variant="subheading">{price}</Text>
                </Touchable>
            ))}
        </Stack>
    );
};
