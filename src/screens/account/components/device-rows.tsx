import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import Gauge from 'lucide-react-native/icons/gauge';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/layout/list-row';
import { formatBytes } from '@/helpers/format';
import { paths } from '@/helpers/paths';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';

export const DeviceRows = () => {
    const { t } = useTranslation('account');
    const { files } = useServices();
    const { storage } = useAccount().account;
    // A tab stays mounted, so it is measured again each time that it comes into view.
    const used = useQuery({
        queryKey: ['storage'],
        queryFn: () => files.usedBytes().then(formatBytes),
        enabled: useIsFocused(),
        staleTime: 0,
    });

    return (
        <RowGroup>
            <ListRow
                icon={HardDrive}
                label={t('storage.device')}
                value={used.isError ? t('storage.unknown') : used.data}
                busy={used.isLoading}
            />
            <ListRow
                icon={Cloud}
                label={t('storage.shared')}
                value={t('storage.of', {
                    used: formatBytes(storage.usedBytes),
                    quota: formatBytes(storage.quotaBytes),
                })}
            />
            <ListRow
                icon={Gauge}
                label={t('check.title')}
                onPress={() => router.push(paths.phoneCheck)}
            />
            <ListRow
                icon={ScrollText}
                label={t('licences.title')}
                onPress={() => router.push(paths.licences)}
            />
        </RowGroup>
    );
};
