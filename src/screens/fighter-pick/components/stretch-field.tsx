import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { StepSlider } from '@/components/forms/step-slider';
import { SwitchRow } from '@/components/forms/switch-row';
import { RowGroup } from '@/components/layout/list-row';
import { Picture } from '@/components/layout/poster';
import { Row, Stack } from '@/components/primitives/stack';
import { usePreview } from '@/hooks/use-preview';
import { VIDEO_LIMITS } from '~/contract/limits';
import { formatClock, type Span } from '~/contract/time';
import { clamp } from '~/engine/pose/geometry';

interface StretchFieldProps {
    videoName: string;
    durationSec: number;
    /** `null` is the whole video. */
    value: Span | null;
    onChange(value: Span | null): void;
}

const EDGES = ['startSec', 'endSec'] as const;

const styles = StyleSheet.create((theme) => ({
    edges: { paddingVertical: theme.space(4) },
    picture: { flex: 1, aspectRatio: 16 / 9 },
}));

const Edges = ({
    videoName,
    durationSec,
    value,
    onChange,
}: StretchFieldProps & { value: Span }) => {
    const { t } = useTranslation('fighterPick');
    const [dragged, setDragged] = useState<Partial<Span>>({});
    const shown = { ...value, ...dragged };
    const firstUri = usePreview(videoName, shown.startSec);
    // A newer request overtakes an older one, so the last frame waits for the first.
    const lastUri = usePreview(
        videoName,
        firstUri ? Math.min(shown.endSec, durationSec - 1) : null,
    );

    const limit = {
        startSec: (tSec: number) => Math.min(tSec, value.endSec - VIDEO_LIMITS.minSec),
        endSec: (tSec: number) => Math.max(tSec, value.startSec + VIDEO_LIMITS.minSec),
    };

    return (
        <Stack gap={4} style={styles.edges}>
            <Row gap={2}>
                <Picture uri={firstUri} style={styles.picture} />
                <Picture uri={lastUri} style={styles.picture} />
            </Row>
            {EDGES.map((edge) => (
                <StepSlider
                    key={edge}
                    label={t(`stretch.${edge}`)}
                    value={value[edge]}
                    max={durationSec}
                    step={1}
                    format={formatClock}
                    onChange={(tSec) => setDragged({ [edge]: tSec })}
                    onCommit={(tSec) => {
                        setDragged({});
                        onChange({ ...value, [edge]: clamp(limit[edge](tSec), 0, durationSec) });
                    }}
                />
            ))}
        </Stack>
    );
};

export const StretchField = (props: StretchFieldProps) => {
    const { t } = useTranslation('fighterPick');
    const { value, durationSec, onChange } = props;
    return (
        <RowGroup>
            <SwitchRow
                icon={Scissors}
                label={t('stretch.label')}
                detail={t('stretch.detail')}
                value={value !== null}
                onChange={(on) => onChange(on ? { startSec: 0, endSec: durationSec } : null)}
            />
            {value && <Edges {...props} value={value} />}
        </RowGroup>
    );
};
