const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Firebase's native code fails without its project files, so it is built in only when both are there. */
const hasFirebase = Object.values(files).every((file) => existsSync(join(__dirname, file)));

module.exports = { files, hasFirebase };
