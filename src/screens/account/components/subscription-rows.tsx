import { openURL } from 'expo-linking';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/components/feedback/notice';
import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/primitives/text';
import { useRestorePurchases } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';

const STORES = [
    { system: 'ios', url: 'https://apps.apple.com/account/subscriptions' },
    { system: 'android', url: 'https://play.google.com/store/account/subscriptions' },
] as const;

export const SubscriptionRows = () => {
    const { t } = useTranslation(['account', 'common']);
    const { onError } = useServices();
    const restore = useRestorePurchases();
    const [managing, setManaging] = useState(false);
    const stores = STORES.filter(({ system }) => [system, 'web'].includes(Platform.OS));

    return (
        <>
            <RowGroup>
                <ListRow
                    icon={CreditCard}
                    label={t('manage.label')}
                    onPress={() => setManaging(true)}
                />
                <ListRow
                    icon={RotateCcw}
                    label={t('common:restore.label')}
                    busy={restore.isPending}
                    onPress={restore.mutate}
                />
            </RowGroup>
            {restore.error && <Notice kind="danger" message={restore.error.message} />}
            <Sheet open={managing} title={t('manage.label')} onClose={() => setManaging(false)}>
                <Text tone="muted">{t('manage.message')}</Text>
                <RowGroup>
                    {stores.map(({ system, url }) => (
                        <ListRow
                            key={system}
                            icon={ExternalLink}
                            label={t(`manage.${system}`)}
                            onPress={() => openURL(url).catch(onError)}
                        />
                    ))}
                </RowGroup>
            </Sheet>
        </>
    );
};
