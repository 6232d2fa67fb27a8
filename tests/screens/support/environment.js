const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const INTL_IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

module.exports = class extends ReactNativeEnvironment {
  constructor(...options) {
    super(...options);
    // Expo replaces `fetch` with a native module, so Node's own is kept for the tests' calls to the server.
    this.global.nodeFetch = fetch;
    // Node has more of Intl than a phone, which would hide a crash in our code or in a library.
    this.global.Intl = Object.fromEntries(INTL_IN_HERMES.map((name) => [name, this.global.Intl[name]]));
  }
};
