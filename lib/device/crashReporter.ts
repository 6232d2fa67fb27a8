import { buildSettings } from './buildSettings';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

declare const HermesInternal: Hermes | undefined;

function startCrashlytics() {
  // Without this platform's Firebase file the SDK's native half is not in the build, so it cannot be imported at the top.
  const sdk: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  // This also hooks uncaught errors.
  const reports = sdk.getCrashlytics();
  return (error: Error) => sdk.recordError(reports, error);
}

const record = buildSettings.hasFirebase ? startCrashlytics() : null;

/** Reports an error with its stack, and nothing about the member. The SDK queues it while offline. */
export function reportError(error: Error) {
  record?.(error);
}

// The SDK tracks the rejections of a Promise polyfill, which Hermes does not use. In development React Native has this hook.
if (record && !__DEV__ && typeof HermesInternal !== 'undefined') {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason instanceof Error ? reason : new Error(String(reason))),
  });
}
