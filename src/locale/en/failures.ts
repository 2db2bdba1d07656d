/** Messages of errors that are raised without a screen. They travel, and are stored, as text. */
export const failures = {
    noReply: 'The server did not answer. Check your connection and try again.',
    serverError: (status: number) => `The server answered with error ${status}. Try again.`,
    unreadableReply: 'This version of Tapework cannot read the server’s answer. Update the app.',
    analysisStopped: 'The analysis stopped unexpectedly. Retry continues from where it was.',
    noReport: 'This analysis has no report yet.',
    notOnServer:
        'The latest version of this report has not reached the server yet. Share it once it has.',
    tooManyNotes: (most: number) => `An analysis holds at most ${most} notes.`,
    noteDeleted: 'This note was deleted on another device.',
} as const;
