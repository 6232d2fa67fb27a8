/** The hash of the sources, which `npm run build` writes into the page. Expo's own commands write none. */
export const buildMark = document.querySelector<HTMLMetaElement>('meta[name=build]')?.content;
