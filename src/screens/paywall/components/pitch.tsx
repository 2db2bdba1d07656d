import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/primitives/icon';
import { Row, Stack } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { Access } from '@/helpers/access';
import { TRIAL_DAYS } from '~/contract/limits';

const FEATURES = ['unlimited', 'moments', 'team'] as const;

export const Pitch = ({ access }: { access: Access }) => {
    const { t } = useTranslation('paywall');
    return (
        <Stack gap={4}>
            <Stack gap={2}>
                <Text role="heading" variant="title">
                    {t('title')}
                </Text>
                <Text tone={access === 'grace' ? 'warning' : 'muted'}>
                    {t(`lead.${access}`, { days: TRIAL_DAYS })}
                </Text>
            </Stack>
            <Stack role="list" gap={2}>
                {FEATURES.map((feature) => (
                    <Row key={feature} role="listitem" gap={2} align="flex-start">
                        <Icon as={Check} tone="accentText" />
                        <Text variant="small">{t(`features.${feature}`)}</Text>
                    </Row>
                ))}
            </Stack>
        </Stack>
    );
};
