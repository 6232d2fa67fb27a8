/** A phone has the whole app installed. */
export async function keepAppFiles() {}
