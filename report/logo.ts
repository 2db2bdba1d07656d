/** Two strips of tape that make a T, in a 100 by 100 box: `onAccent` on an `accent` tile. */
export const LOGO = {
    box: 100,
    tileRadius: 26,
    path: 'M25 25H81L75 43H19Z M43 48H62L55 79L46 72L35 79Z',
} as const;
