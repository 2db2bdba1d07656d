export const components = {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    loading: 'Loading',
    failed: 'Something went wrong',
    retry: 'Try again',
    stepDown: '{{label}}: less',
    stepUp: '{{label}}: more',
    rounds: {
        label: 'Rounds',
        detail: 'Count by round and skip the rests.',
        firstBellSec: 'First bell',
        roundSec: 'Round length',
        restSec: 'Rest',
    },
} as const;
