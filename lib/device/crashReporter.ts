import { buildSettings } from './buildSettings';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

declare const HermesInternal: Hermes | undefined;

// Loading the SDK also hooks uncaught errors. Without this platform's Firebase file its native half is not in the build.
const crashlytics = buildSettings.hasFirebase
  ? import('@react-native-firebase/crashlytics').then(({ getCrashlytics, recordError }) => {
      const reports = getCrashlytics();
      return (error: Error) => recordError(reports, error);
    })
  : null;

/** Reports an error with its stack, and nothing about the member. The SDK queues it while offline. */
export function reportError(error: Error) {
  // A failure here would be reported in turn, without end.
  crashlytics?.then((record) => record(error)).catch(() => {});
}

// The SDK tracks the rejections of a Promise polyfill, which Hermes does not use. In development React Native has this hook.
if (crashlytics && !__DEV__ && typeof HermesInternal !== 'undefined') {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason instanceof Error ? reason : new Error(String(reason))),
  });
}
