const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Expo replaces `fetch` with a native module, so Node's own is kept for the tests' calls to the server. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...options) {
    super(...options);
    this.global.nodeFetch = fetch;
  }
};
