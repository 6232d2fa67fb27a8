const { platformsWithoutFirebase } = require('./firebase.config');

const unlinked = { platforms: Object.fromEntries(platformsWithoutFirebase.map((name) => [name, null])) };

module.exports = {
  dependencies: { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
