// A phone has no page to reload and no address bar.
export const askBeforeUnload = () => () => {};

export function restoreAddress(_pathname: string) {}

export const catchBack = (_pathname: string, _onBack: () => void) => () => {};
