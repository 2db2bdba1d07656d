export const ACCESS_STATES = ['none', 'trial', 'active', 'grace', 'expired'] as const;
export type AccessState = (typeof ACCESS_STATES)[number];

interface TestLogin {
    email: string;
    label: string;
    state: AccessState;
    /** Whether its library starts with the report of the sample bout. */
    sample?: true;
}

/** The first is the one that `npm run dev` suggests. */
export const TEST_LOGINS: TestLogin[] = [
    { email: 'coach@tapework.test', label: 'Subscribed', state: 'active' },
    { email: 'sample@tapework.test', label: 'Sample report', state: 'active', sample: true },
    { email: 'new@tapework.test', label: 'No plan yet', state: 'none' },
    { email: 'trial@tapework.test', label: 'On trial', state: 'trial' },
    { email: 'grace@tapework.test', label: 'Payment due', state: 'grace' },
    { email: 'expired@tapework.test', label: 'Expired', state: 'expired', sample: true },
];
