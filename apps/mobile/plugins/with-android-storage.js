const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android unless told otherwise, which 500 people with notes would pass.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, 'AsyncStorage_db_size_in_MB', '1024');
    return gradle;
  });
