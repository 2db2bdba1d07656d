import { useMutation } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/button';
import { IconButton } from '@/components/buttons/icon-button';
import { Notice } from '@/components/feedback/notice';
import { RoundsField } from '@/components/forms/rounds-field';
import { StepSlider } from '@/components/forms/step-slider';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Stack } from '@/components/primitives/stack';
import type { Analysis } from '@/crud/records';
import { goBack } from '@/helpers/go-back';
import { paths } from '@/helpers/paths';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import { EVIDENCE_FLOOR } from '~/contract/limits';
import type { FighterPick, Rounds } from '~/contract/setup';
import { formatClock, type Span } from '~/contract/time';
import { planPhases } from '~/engine/phases';
import { lengthOf } from '~/engine/spans';

import { useFrame } from '../use-frame';
import { Outlook } from './outlook';
import { Prompt } from './prompt';
import { Stage } from './stage';
import { StretchField } from './stretch-field';

const FRAME_STEP_SEC = 1;

export const Picker = ({ analysis, videoName }: { analysis: Analysis; videoName: string }) => {
    const { t } = useTranslation('fighterPick');
    const { id, opponentName, discipline, video } = analysis;
    const { haptics } = useServices();
    const { analyses, reports } = useWorkspace();
    const frame = useFrame(videoName);
    const [tapped, setTapped] = useState<FighterPick | null>(null);
    const [part, setPart] = useState<Span | null>(null);
    const [rounds, setRounds] = useState<Rounds | null>(null);

    const pick = frame.people?.find((person) => person === tapped) ?? null;
    const stretch = part ?? { startSec: 0, endSec: video.durationSec };
    const fightSec = Math.floor(sum(planPhases({ stretch, rounds }), lengthOf) + 0.01);

    const start = useMutation({
        mutationFn: async () => {
            if (!pick || !frame.still) return;
            await reports.keepPoster(id, frame.still.jpegBase64);
            const untouched = { mirrored: false, corrections: [] };
            analyses.analyse(id, { discipline, stretch, rounds, pick, ...untouched });
        },
    });

    const editDetails = () => router.replace(paths.editDraft(id));
    const edit = <IconButton icon={Pencil} label={t('edit')} onPress={editDetails} />;
    const footer = (
        <>
            {fightSec < EVIDENCE_FLOOR.trackedSec && (
                <Notice
                    kind="warning"
                    message={t('short', {
                        needed: EVIDENCE_FLOOR.trackedSec,
                        seconds: fightSec,
                    })}
                />
            )}
            {start.error && <Notice kind="danger" message={start.error.message} />}
            <Button
                label={t('start')}
                disabled={!pick || fightSec === 0}
                busy={start.isPending}
                onPress={() => start.mutate()}
            />
        </>
    );

    return (
        <Screen
            header={<Header title={t('title')} onBack={goBack} actions={edit} />}
            footer={footer}
        >
            <Stack gap={3}>
                <Stage
                    frame={frame}
                    shape={video}
                    pick={pick}
                    onPick={(person) => {
                        haptics.tap();
                        setTapped(person);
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
                <Prompt
                    frame={frame}
                    name={opponentName}
                    picked={pick !== null}
                    onEdit={editDetails}
                />
            </Stack>
            <Outlook videoName={videoName} discipline={discipline} enabled={!frame.searching} />
            <Stack gap={3}>
                <StretchField
                    videoName={videoName}
                    value={part}
                    durationSec={video.durationSec}
                    onChange={setPart}
                />
                <RoundsField value={rounds} stretch={stretch} onChange={setRounds} />
            </Stack>
        </Screen>
    );
};
