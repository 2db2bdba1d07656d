const BAR =
    'M233 220H855L809 264L841 308L795 351L827 395L782 439L813 483H191L237 439L205 395L251 351L219 308L264 264Z';
const PLAY_HOLE = 'M465 274V429L601 351Z';
const STEM = 'M381 512H614L563 833L531 794L486 833L453 794L408 833L375 794L330 833Z';

/** The app's icon: two torn strips of tape that make a T, in `onAccent` on an `accent` tile. */
export const LOGO = { box: 1024, tileRadius: 260, path: BAR + PLAY_HOLE + STEM } as const;
