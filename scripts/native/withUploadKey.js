const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING = `
if (project.hasProperty('CLUB_STORE_FILE')) {
    android {
        signingConfigs {
            upload {
                storeFile file(project.property('CLUB_STORE_FILE'))
                storePassword project.property('CLUB_STORE_PASSWORD')
                keyAlias project.property('CLUB_KEY_ALIAS')
                keyPassword project.property('CLUB_KEY_PASSWORD')
            }
        }
        buildTypes.release.signingConfig = signingConfigs.upload
    }
}
`;

/** Signs Android releases with the key that ~/.gradle/gradle.properties names, where no prebuild can wipe it. */
module.exports = function withUploadKey(config) {
  return withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
};
