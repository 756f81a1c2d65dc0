const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build serves its QR reader itself.
config.resolver.assetExts.push('wasm');

module.exports = config;
