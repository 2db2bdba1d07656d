import { useTranslation } from 'react-i18next';

import { StepSlider } from '@/components/forms/step-slider';
import { Stack } from '@/components/primitives/stack';
import type { Analysis } from '@/crud/records';
import { useServices } from '@/hooks/use-services';
import { formatClock } from '~/contract/time';

import type { Frame } from '../use-frame';
import { Prompt } from './prompt';
import { Stage } from './stage';

interface FighterFieldProps {
    analysis: Analysis;
    frame: Frame;
    /** Absent once the video can no longer be changed. */
    onOtherVideo?(): void;
}

const FRAME_STEP_SEC = 1;

/** The frame to tap the fighter in, and the slider that chooses it. */
export const FighterField = ({ analysis, frame, onOtherVideo }: FighterFieldProps) => {
    const { t } = useTranslation('fighterPick');
    const { haptics } = useServices();
    const { video, opponentName } = analysis;
    return (
        <Stack gap={3}>
            <Stage
                frame={frame}
                shape={video}
                onPick={(person) => {
                    haptics.tap();
                    frame.tap(person);
                }}
            />
            <StepSlider
                label={t('frame')}
                value={frame.tSec}
                max={Math.max(0, video.durationSec - 1 / video.framesPerSec)}
                step={FRAME_STEP_SEC}
                format={formatClock}
                onChange={frame.drag}
                onCommit={frame.goTo}
            />
            <Prompt frame={frame} name={opponentName} onOtherVideo={onOtherVideo} />
        </Stack>
    );
};
