export const fighterPick = {
    title: 'Tap the fighter',
    edit: 'Edit the details',
    ask: 'Which one is {{name}}?',
    chosen: 'Following {{name}}',
    finding: 'Finding the fighters',
    people: 'People in the frame',
    person: 'Person {{place}} of {{total}}, from the left',
    frame: 'Frame',
    picture: 'A frame of the video',
    frameFailed: 'This frame could not be read',
    retry: 'Try again',
    otherVideo: 'Choose a video',
    tooFew: {
        nobody: 'Nobody found in this frame',
        alone: 'Only one person found',
        message: 'Move to a moment where both fighters stand apart and in full view.',
    },
    short: {
        title: 'Nothing can be assessed',
        message:
            'A finding needs the fighter in view for {{needed}} seconds, and this is only {{seconds}}. You can go on, but every aspect will read “not assessed”.',
    },
    outlook: {
        title: 'What this video can show',
        checking: 'Sampling the video',
        failed: 'The video could not be sampled. The report will say what was seen.',
        likely: 'Likely to be assessed.',
        unlikely: 'Unlikely to be assessed.',
    },
    stretch: {
        label: 'Only a part',
        detail: 'Set a start and an end.',
        startSec: 'From',
        endSec: 'To',
    },
    start: 'Start',
} as const;
