const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Built content and Skia's web engine ship as files beside the bundle, never inside it.
config.resolver.assetExts.push('content', 'wasm');

module.exports = config;
