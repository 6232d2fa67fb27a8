export function reportError(_error: Error) {}
