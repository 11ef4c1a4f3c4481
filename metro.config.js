const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The bundled demo package.
config.resolver.assetExts.push('smxd');

module.exports = config;
