import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColourRole } from '~/report/tokens';

export const Spinner = ({ tone = 'muted' }: { tone?: ColourRole }) => {
    const { t } = useTranslation('components');
    const { theme } = useUnistyles();
    return <ActivityIndicator aria-label={t('loading')} color={theme.colors[tone]} />;
};
