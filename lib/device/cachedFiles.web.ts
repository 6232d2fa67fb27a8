/** A browser hands files to the member and keeps no copy for the app. */
export async function eraseCachedFiles() {}
