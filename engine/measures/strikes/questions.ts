/** What the first network is asked of every candidate. */
export const SPOTTING = { thrown: ['no', 'yes'] } as const;

/** What the second is asked of those that may be strikes. */
export const NAMING = {
    /** The models often give one limb's movement to the other. */
    limb: ['this', 'other'],
    family: ['straight', 'hook', 'uppercut', 'overhand', 'elbow', 'kick', 'knee'],
    aim: ['head', 'body', 'legs'],
} as const;
