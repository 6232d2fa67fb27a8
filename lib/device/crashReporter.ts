import { buildSettings } from './buildSettings';

// Loading the SDK also hooks uncaught errors. Without the Firebase files its native half is not in the build.
const crashlytics = buildSettings.hasFirebase
  ? import('@react-native-firebase/crashlytics').then(({ getCrashlytics, recordError }) => {
      const reports = getCrashlytics();
      return (error: Error) => recordError(reports, error);
    })
  : null;

/** Reports an error with its stack, and nothing about the member. The SDK queues it while offline. */
export function reportError(error: Error) {
  void crashlytics?.then((record) => record(error));
}
