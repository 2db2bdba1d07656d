export const library = {
    title: 'Library',
    analyse: 'Analyse a fight',
    loading: 'Looking for your reports',
    empty: {
        title: 'No analyses yet',
        message: 'Pick a video of your next opponent and get a scouting report in minutes.',
    },
    offline: {
        title: 'No connection to the server',
        message: 'You can still analyse, read and take notes. It all syncs later.',
    },
    search: 'Search',
    searchExample: 'Opponent or discipline',
    noMatch: { title: 'No match', message: 'Try another name or discipline.' },
    pickFighter: 'Pick the fighter',
    shared: 'Shared',
    options: 'Options for {{name}}',
    details: { action: 'Edit name and date', save: 'Save' },
    delete: {
        action: 'Delete analysis',
        title: 'Delete this analysis?',
        message:
            'The report on {{name}}, its notes and any shared link go from all your devices. The video in your gallery stays.',
        confirm: 'Delete',
        done: 'Analysis deleted',
        linkLater: 'Deleted here. Its link stops working once you are back online.',
    },
    removeVideo: {
        action: 'Remove video, keep report',
        detail: 'Frees {{size}} on this device',
        title: 'Remove the video?',
        message:
            'Tapework deletes its own copy. The report and notes stay, and you can pick the video again to play it.',
        confirm: 'Remove video',
        done: 'Video removed',
    },
} as const;
