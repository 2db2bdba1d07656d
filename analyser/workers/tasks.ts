import type { Discipline } from '~/contract/disciplines';
import type { FrameSource, PoseModels } from '~/engine/pose/models';
import { refineChunk } from '~/engine/refine/refine-chunk';
import { findPeopleToPick, findPickTime, scanChunk, surveyVideo } from '~/engine/tracking';

import type { Survey } from '../protocol/analyser';
import { refuse } from '../protocol/refusal';
import { upToDamage } from '../video/up-to-damage';

const PICK_STILL_PX = 1280;

type Video = FrameSource & { durationSec: number };

const pickFrame = async (
    { tSec: askedSec, needsBoth }: { tSec?: number; needsBoth?: boolean },
    video: Video,
    models: PoseModels,
) => {
    const tSec = askedSec ?? (await findPickTime(video.durationSec, upToDamage(video), models));
    for await (const frame of video.framesAt([tSec])) {
        const people = await findPeopleToPick(frame, video.aspectRatio, models, { needsBoth });
        return { people, picture: frame.read(PICK_STILL_PX), tSec: frame.tSec };
    }
    throw refuse.damaged();
};

const survey = async (
    discipline: Discipline,
    video: Video,
    models: PoseModels,
): Promise<Survey> => {
    let cutShort = false;
    const frames = upToDamage(video, () => (cutShort = true));
    return { ...(await surveyVideo(video.durationSec, discipline, frames, models)), cutShort };
};

const tasks = { scan: scanChunk, refine: refineChunk, pickFrame, survey };

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

/** All that a worker can do with a video and the models. */
export const TASKS: {
    [Name in TaskName]: (
        input: TaskInput<Name>,
        video: Video,
        models: PoseModels,
    ) => Promise<TaskResult<Name>>;
} = tasks;
