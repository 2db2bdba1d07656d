import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Column, Page } from '@/components/layout/frame';
import { FILL, Stage } from '@/components/stage/stage';
import { hasOriginalVideo } from '@/crud/analyses';
import type { Analysis } from '@/crud/records';
import { useNotes } from '@/hooks/use-notes';
import { useReport } from '@/hooks/use-report';
import type { useVideo } from '@/hooks/use-video';

import { playbackKeys } from '../helpers/keys';
import { useExamples } from '../hooks/use-examples';
import { useKeys } from '../hooks/use-keys';
import { useNoteDraft } from '../hooks/use-note-draft';
import { usePlayback, type Cue } from '../hooks/use-playback';
import { Controls } from './controls';
import { Countdown } from './countdown';
import { ExampleCard } from './example-card';
import { FindingsHere } from './findings-here';
import { MissingVideo } from './missing-video';
import { NoteList } from './note-list';
import { NoteSheet } from './note-sheet';
import { Overlay } from './overlay';
import { PlayerHeader } from './player-header';
import { PlayerLayout } from './player-layout';

export interface PlayerProps extends Cue {
    analysis: Analysis;
    findingId?: string;
}

type PlayerViewProps = PlayerProps & { video: ReturnType<typeof useVideo> };

export const PlayerView = ({ analysis, video, findingId, ...cue }: PlayerViewProps) => {
    const { player, playback } = usePlayback(video.uri, video.facts, cue);
    const failed = useStore(playback.state, (state) => state.failed);
    const { notes } = useNotes(analysis);
    const writing = useNoteDraft(analysis, notes);
    const [wantsMarks, setWantsMarks] = useState(true);

    const findings = (useReport(analysis).data?.report.findings ?? []).filter(
        ({ id, timestamps }) => timestamps.length > 0 && !analysis.hiddenFindingIds.includes(id),
    );
    const { examples, watch } = useExamples(findings, { findingId, tSec: cue.tSec }, playback);
    const finding = examples?.finding;
    const playable = video.uri !== null && !failed;
    const marked = wantsMarks && video.revisable;

    const addNote = () => writing.begin({ tSec: playback.pause(), text: '' });
    const onToggleMarks = () => setWantsMarks(!wantsMarks);
    const keys = {
        ...playbackKeys(playback),
        '[': () => examples?.move(-1),
        ']': () => examples?.move(1),
        o: onToggleMarks,
        n: addNote,
    };
    useKeys(playable ? keys : {});

    const list = (
        <NoteList
            notes={notes}
            onSeek={playback.seek}
            onEdit={({ id, tSec, text }) => {
                playback.pause();
                writing.begin({ original: { id, text }, tSec, text });
            }}
        >
            {!playable && (
                <MissingVideo analysis={analysis} trouble={video.uri ? 'unplayable' : 'missing'} />
            )}
            {playable && examples && (
                <ExampleCard examples={examples} marked={marked} onFreeze={playback.freezeAt} />
            )}
            {playable && !examples && findings.length > 0 && (
                <FindingsHere findings={findings} playback={playback} onWatch={watch} />
            )}
            {playable && !hasOriginalVideo(analysis) && (
                <MissingVideo analysis={analysis} trouble="different" />
            )}
        </NoteList>
    );
    const stage = (
        <Stage
            picture={video.facts}
            style={FILL}
            overlay={(size) => (
                <>
                    {marked && (
                        <Overlay
                            analysis={analysis}
                            playback={playback}
                            focus={finding?.focus ?? 'fighter'}
                            size={size}
                        />
                    )}
                    {examples && <Countdown playback={playback} toSec={examples.tSec} />}
                </>
            )}
        >
            <VideoView
                player={player}
                nativeControls={false}
                allowsVideoFrameAnalysis={false}
                contentFit="contain"
                playsInline
                surfaceType="textureView"
                style={FILL}
            />
        </Stage>
    );
    const markers = {
        notes: notes.map(({ tSec }) => tSec),
        findings: findings.flatMap(({ timestamps }) => timestamps),
        examples: finding?.timestamps ?? [],
    };

    return (
        <>
            {playable ? (
                <PlayerLayout
                    picture={video.facts}
                    header={
                        <PlayerHeader
                            analysis={analysis}
                            tools={{ playback, marked, onToggleMarks }}
                        />
                    }
                    stage={stage}
                    controls={
                        <Controls
                            playback={playback}
                            durationSec={video.facts.durationSec}
                            markers={markers}
                            onAddNote={addNote}
                        />
                    }
                    list={list}
                />
            ) : (
                <Page header={<PlayerHeader analysis={analysis} />}>
                    <Column style={{ flex: 1 }}>{list}</Column>
                </Page>
            )}
            {writing.draft && (
                <NoteSheet
                    key={writing.turn}
                    analysis={analysis}
                    draft={writing.draft}
                    onType={writing.keep}
                    onDone={writing.forget}
                />
            )}
        </>
    );
};
