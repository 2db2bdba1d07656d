import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/forms/choice-chips';
import { Card } from '@/components/layout/card';
import { openPreferences, themeChoiceSchema } from '@/crud/preferences';
import { useServices } from '@/hooks/use-services';
import { applyTheme } from '~/unistyles';

export const ThemeCard = () => {
    const { t } = useTranslation('account');
    const preferences = openPreferences(useServices());
    const [choice, setChoice] = useState(preferences.theme);
    return (
        <Card>
            <ChoiceChips
                label={t('theme.label')}
                options={themeChoiceSchema.options.map((value) => ({
                    value,
                    label: t(`theme.${value}`),
                }))}
                value={choice}
                onChange={(chosen) => {
                    setChoice(chosen);
                    applyTheme(chosen);
                    preferences.keepTheme(chosen);
                }}
            />
        </Card>
    );
};
