const { version } = require('./package.json');

module.exports = {
  name: 'Wary',
  slug: 'wary',
  scheme: 'wary',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.wary.scanner' },
  android: { package: 'app.wary.scanner' },
  plugins: [['expo-router', { sitemap: false }]],
};
