import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { clamp } from '~/engine/pose/geometry';

import { IconButton } from '../buttons/icon-button';
import { Row, Stack } from '../primitives/stack';
import { Text } from '../primitives/text';

interface StepSliderProps {
    label: string;
    value: number;
    min?: number;
    max: number;
    /** What the minus and plus buttons move by. */
    step: number;
    format(value: number): string;
    /** Called while dragging. */
    onChange?(value: number): void;
    onCommit(value: number): void;
}

export const StepSlider = (props: StepSliderProps) => {
    const { label, value, min = 0, max, step, format, onChange, onCommit } = props;
    const { t } = useTranslation('components');
    const { theme } = useUnistyles();
    const [dragged, setDragged] = useState<number | null>(null);
    const shown = dragged ?? value;
    return (
        <Stack gap={1}>
            <Row gap={3} justify="space-between">
                <Text variant="label" tone="muted">
                    {label}
                </Text>
                <Text variant="bodyStrong" tabular>
                    {format(shown)}
                </Text>
            </Row>
            <Row gap={2}>
                <IconButton
                    icon={Minus}
                    label={t('stepDown', { label })}
                    disabled={value <= min}
                    onPress={() => onCommit(clamp(value - step, min, max))}
                />
                <Slider
                    aria-label={label}
                    aria-valuemin={Math.round(min)}
                    aria-valuemax={Math.round(max)}
                    aria-valuenow={Math.round(shown)}
                    aria-valuetext={format(shown)}
                    style={{ flex: 1, height: theme.size.touch }}
                    minimumValue={min}
                    maximumValue={max}
                    value={value}
                    step={step}
                    minimumTrackTintColor={theme.colors.accent}
                    maximumTrackTintColor={theme.colors.line}
                    thumbTintColor={theme.colors.text}
                    onSlidingStart={setDragged}
                    onValueChange={(next) => {
                        setDragged((current) => (current === null ? null : next));
                        onChange?.(next);
                    }}
                    onSlidingComplete={(next) => {
                        setDragged(null);
                        onCommit(next);
                    }}
                />
                <IconButton
                    icon={Plus}
                    label={t('stepUp', { label })}
                    disabled={value >= max}
                    onPress={() => onCommit(clamp(value + step, min, max))}
                />
            </Row>
        </Stack>
    );
};
