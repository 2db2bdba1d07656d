export const progress = {
    bar: 'Analysis progress',
    queued: 'Starts when the analysis before it is done',
    finishing: 'Almost there',
    steps: {
        analysing: 'Watching the fight on this device',
        uploading: 'Sending the measurements',
        generating: 'Writing the report',
    },
    background: {
        title: 'This can run in the background',
        message:
            'You can use the rest of Tapework meanwhile. If you leave it or lock the phone, the analysis pauses and continues when you return.',
    },
    cancel: 'Cancel',
    cancelled: {
        title: 'Analysis cancelled',
        message: 'Your fighter and the work so far are kept, so it can continue where it stopped.',
        action: 'Resume',
    },
    failed: {
        title: 'The analysis failed',
        message: 'Retry keeps the fighter that you picked.',
        action: 'Retry',
    },
    openReport: 'Open the report',
    pickAgain: 'Pick the video again',
    differentVideo: 'That is a different file. The analysis needs the one that it began with.',
    undo: 'Undo the correction',
    seePlans: 'See plans',
} as const;
