import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Rounds } from '~/contract/setup';
import { formatClock, type Span } from '~/contract/time';

import { RowGroup } from '../layout/list-row';
import { Stack } from '../primitives/stack';
import { StepSlider } from './step-slider';
import { SwitchRow } from './switch-row';

interface RoundsFieldProps {
    value: Rounds | null;
    stretch: Span;
    onChange(value: Rounds | null): void;
}

const USUAL = { roundSec: 180, restSec: 60 };

const styles = StyleSheet.create((theme) => ({ sliders: { paddingVertical: theme.space(4) } }));

export const RoundsField = ({ value, stretch, onChange }: RoundsFieldProps) => {
    const { t } = useTranslation('components');
    const sliders = [
        { key: 'firstBellSec', min: 0, max: Math.floor(stretch.endSec - 1), step: 1 },
        { key: 'roundSec', min: 30, max: 1200, step: 10 },
        { key: 'restSec', min: 0, max: 300, step: 1 },
    ] as const;
    return (
        <RowGroup>
            <SwitchRow
                icon={Bell}
                label={t('rounds.label')}
                detail={t('rounds.detail')}
                value={value !== null}
                onChange={(on) =>
                    onChange(on ? { firstBellSec: stretch.startSec, ...USUAL } : null)
                }
            />
            {value && (
                <Stack gap={4} style={styles.sliders}>
                    {sliders.map(({ key, ...range }) => (
                        <StepSlider
                            key={key}
                            {...range}
                            label={t(`rounds.${key}`)}
                            value={value[key]}
                            format={formatClock}
                            onCommit={(seconds) =>
                                onChange({ ...value, [key]: seconds - (seconds % range.step) })
                            }
                        />
                    ))}
                </Stack>
            )}
        </RowGroup>
    );
};
