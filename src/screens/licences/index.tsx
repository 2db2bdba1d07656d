import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/header';
import { ListRow, RowGroup } from '@/components/layout/list-row';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/primitives/text';
import { goBack } from '@/helpers/go-back';
import { useServices } from '@/hooks/use-services';

import { NOTICES } from './notices';

const LicencesScreen = () => {
    const { t } = useTranslation('account');
    const { onError } = useServices();
    return (
        <Screen header={<Header onBack={goBack} />} title={t('licences.title')}>
            <Text tone="muted">{t('licences.lead')}</Text>
            <RowGroup>
                {NOTICES.map(({ name, credit, licence, url }) => (
                    <ListRow
                        key={name}
                        label={name}
                        detail={`${licence} · ${credit}`}
                        onPress={() => openURL(url).catch(onError)}
                    />
                ))}
            </RowGroup>
        </Screen>
    );
};

export default LicencesScreen;
