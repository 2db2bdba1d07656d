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
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { Stack } from '@/components/primitives/stack';
import type { Analysis } from '@/crud/records';
import { goBack } from '@/helpers/go-back';
import { paths } from '@/helpers/paths';
import { useWorkspace } from '@/hooks/use-workspace';
import { EVIDENCE_FLOOR } from '~/contract/limits';
import type { Rounds } from '~/contract/setup';
import type { Span } from '~/contract/time';
import { planPhases } from '~/engine/phases';
import { lengthOf } from '~/engine/spans';

import { useFrame } from '../use-frame';
import { FighterField } from './fighter-field';
import { Outlook } from './outlook';
import { StretchField } from './stretch-field';

export const Picker = ({ analysis, videoName }: { analysis: Analysis; videoName: string }) => {
    const { t } = useTranslation('fighterPick');
    const { id, discipline, video } = analysis;
    const { analyses, reports } = useWorkspace();
    const frame = useFrame(videoName);
    const [part, setPart] = useState<Span | null>(null);
    const [rounds, setRounds] = useState<Rounds | null>(null);

    const { pick } = frame;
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
            <FighterField analysis={analysis} frame={frame} onOtherVideo={editDetails} />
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
