const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const ifPresent = (file) => (existsSync(join(__dirname, file)) ? file : undefined);

/** Firebase's native code fails without its project file, so a platform gets it only when its file is there. */
const firebaseFiles = { android: ifPresent(FILES.android), ios: ifPresent(FILES.ios) };

const platformsWithoutFirebase = Object.keys(FILES).filter((platform) => !firebaseFiles[platform]);

module.exports = { firebaseFiles, platformsWithoutFirebase };
