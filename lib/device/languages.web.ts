/** expo-localization would also work out number formats for each of them, which slows the start. */
export const preferredLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
