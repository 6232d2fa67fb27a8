/** Tells this build from any other. A phone's has no such mark. */
export const buildMark: string | undefined = undefined;
