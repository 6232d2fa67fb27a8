const mockRecord = jest.fn();
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'reports',
  recordError: mockRecord,
}));

test('a release build reports a rejection that nothing handled', () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  require('@/lib/device/buildSettings').buildSettings.hasFirebase = true;
  jest.requireActual('@/lib/device/crashReporter');
  Object.assign(globalThis, { __DEV__: true });

  const error = new Error('A bug');
  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);
  expect(mockRecord).toHaveBeenCalledWith('reports', error);
});
