export const newAnalysis = {
    title: 'New analysis',
    video: {
        label: 'Video',
        choose: 'Choose a video',
        limits: '{{seconds}} seconds to {{hours}} hours, up to {{size}}. It stays on this device.',
        sample: 'Try the animated sample',
        sampleName: 'Sample fighter',
        opening: 'Opening the video',
        unnamed: 'Fight video',
        change: 'Choose another video',
        needed: 'Choose a video first.',
        refused: 'That video was not added',
    },
    denied: {
        title: 'Tapework cannot see your videos',
        message:
            'Allow access to your gallery in Settings. Tapework opens only the video that you choose, and analyses it on this phone.',
        action: 'Open Settings',
    },
    name: 'Opponent’s name',
    discipline: 'Discipline',
    disciplineNeeded: 'Choose a discipline. It decides what is counted.',
    date: 'Fight date (optional)',
    datePlaceholder: 'Choose a date',
    clearDate: 'Clear the date',
    tip: {
        title: 'For the best report',
        message:
            'Use one continuous take from a still camera, with both fighters in frame from head to foot. After each cut the fighter has to be found again.',
    },
    next: 'Next',
    discard: {
        title: 'Discard what you entered?',
        message: 'The video in your gallery stays.',
        confirm: 'Discard',
        cancel: 'Keep editing',
    },
} as const;
