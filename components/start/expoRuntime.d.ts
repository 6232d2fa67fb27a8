// Keeps TypeScript out of Expo's own sources, which need its private declarations.
export {};
