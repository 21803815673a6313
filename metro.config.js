const { copyFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Otherwise expo-router adds a 1 MB icon font to the Android bundle, for native tabs that Wary does not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

// The iOS photo decoder runs this script in a WebView. Under a .txt name it ships as an asset, not as bytecode.
copyFileSync(
  path.join(__dirname, 'node_modules/zxing-wasm/dist/iife/reader/index.js'),
  path.join(__dirname, 'assets/generated/zxingReader.txt'),
);

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('txt', 'wasm');
// Metro's cache key omits inlined variables, so a build could otherwise keep an earlier server address.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
