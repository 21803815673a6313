const { getDefaultConfig } = require('expo/metro-config');

// Otherwise expo-router adds a 1 MB icon font to the Android bundle, for native tabs that Wary does not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
