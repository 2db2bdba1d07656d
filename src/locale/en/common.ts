export const common = {
    tabs: { library: 'Library', account: 'Account' },
    status: {
        draft: 'Draft',
        queued: 'Queued',
        analysing: 'Analysing',
        uploading: 'Uploading',
        waiting: 'Waiting for connection',
        generating: 'Writing report',
        ready: 'Ready',
        failed: 'Failed',
        cancelled: 'Cancelled',
    },
    percent: '{{percent}}%',
    timeLeft: {
        unknown: 'Working out the time left',
        seconds: 'About {{seconds}} s left',
        minutes: 'About {{minutes}} min left',
        both: 'About {{minutes}} min {{seconds}} s left',
    },
    plans: { weekly: 'Weekly', monthly: 'Monthly', quarterly: 'Quarterly', annual: 'Annual' },
    restore: {
        label: 'Restore purchases',
        done: 'Your plan is restored.',
        nothing: 'The store has no current plan for you.',
    },
    notFound: {
        title: 'Nothing here',
        page: 'This page does not exist.',
        analysis: 'This analysis was deleted, or belongs to another account.',
        action: 'Go to the Library',
    },
    elsewhere: {
        title: 'Tapework is open in another tab',
        message: 'It works in one tab at a time. Any analysis carries on there.',
        action: 'Use it here',
    },
    crashed: 'Your analyses and notes are safe on this device.',
} as const;
