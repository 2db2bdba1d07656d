import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Analysis } from '@/crud/records';
import type { Corrections } from '@/hooks/use-corrections';
import { useStills } from '@/hooks/use-stills';
import { formatClock, type Span } from '~/contract/time';
import { clamp } from '~/engine/pose/geometry';
import { formatSpan } from '~/report/labels';

import { Button } from '../buttons/button';
import { StepSlider } from '../forms/step-slider';
import { Sheet } from '../overlays/sheet';
import { Row, Stack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { StillView } from '../stage/still-view';

interface LeaveOutProps {
    analysis: Analysis;
    corrections: Corrections;
    /** The part starts out as a few seconds around this time. */
    aroundSec: number;
    onClose(): void;
}

const FIRST_REACH_SEC = 5;
const PREVIEW_PX = 360;

const Preview = ({ analysis, tSec }: { analysis: Analysis; tSec: number }) => {
    const stills = useStills(analysis, [Math.min(tSec, analysis.video.durationSec)], PREVIEW_PX);
    return (
        <Stack grow>
            <StillView still={stills.data?.[0]} />
        </Stack>
    );
};

const LeaveOutForm = ({ analysis, corrections, aroundSec, onClose }: LeaveOutProps) => {
    const { t } = useTranslation('components');
    const { stretch } = corrections.setup;
    const [min, max] = [Math.floor(stretch.startSec), Math.ceil(stretch.endSec)];
    const asStart = (seconds: number) => clamp(Math.round(seconds), min, max - 1);
    const asEnd = (seconds: number) => clamp(Math.round(seconds), min + 1, max);
    const [span, setSpan] = useState<Span>({
        startSec: asStart(aroundSec - FIRST_REACH_SEC),
        endSec: asEnd(aroundSec + FIRST_REACH_SEC),
    });
    const moveStart = (startSec: number) =>
        setSpan({ startSec, endSec: Math.max(span.endSec, startSec + 1) });
    const moveEnd = (endSec: number) =>
        setSpan({ startSec: Math.min(span.startSec, endSec - 1), endSec });
    const slider = { min, max, step: 1, format: formatClock };

    return (
        <>
            <Text variant="small" tone="muted">
                {t('leaveOut.detail')}
            </Text>
            <Row gap={2}>
                <Preview analysis={analysis} tSec={span.startSec} />
                <Preview analysis={analysis} tSec={span.endSec} />
            </Row>
            <StepSlider
                {...slider}
                label={t('leaveOut.from')}
                value={span.startSec}
                onCommit={(seconds) => moveStart(asStart(seconds))}
            />
            <StepSlider
                {...slider}
                label={t('leaveOut.to')}
                value={span.endSec}
                onCommit={(seconds) => moveEnd(asEnd(seconds))}
            />
            <Button
                label={t('leaveOut.submit', { span: formatSpan(span) })}
                onPress={() => {
                    corrections.add({ kind: 'leave_out', ...span });
                    onClose();
                }}
            />
        </>
    );
};

export const LeaveOutSheet = ({ open, ...form }: LeaveOutProps & { open: boolean }) => {
    const { t } = useTranslation('components');
    return (
        <Sheet open={open} title={t('leaveOut.title')} onClose={form.onClose}>
            <LeaveOutForm {...form} />
        </Sheet>
    );
};
