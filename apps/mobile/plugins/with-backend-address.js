const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function requireAddress(config) {
  if (config.extra.backendUrl) return config;
  throw new Error('PUBLIC_URL is not set, so this app would reach no server. See docs/phone.md.');
}

// Checked as the native projects are written: the browser build and the bundles need no address.
module.exports = (config) => withAndroidManifest(withInfoPlist(config, requireAddress), requireAddress);
