const { withPlugins } = require('expo/config-plugins');

const { firebaseFiles, platformsWithoutFirebase } = require('../../firebase.config');

/** Firebase's plugins set up both platforms, and fail for one that has no project file. That one is left as it was. */
module.exports = function withFirebase(config) {
  if (!firebaseFiles.android && !firebaseFiles.ios) return config;
  const untouched = platformsWithoutFirebase.map((platform) => [platform, { ...config.mods?.[platform] }]);
  const changed = withPlugins(config, ['@react-native-firebase/app', '@react-native-firebase/crashlytics']);
  return { ...changed, mods: { ...changed.mods, ...Object.fromEntries(untouched) } };
};
