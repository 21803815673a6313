const { name, slug, scheme, version, userInterfaceStyle, ios, android } = require('../app.config');

// Native settings come from the root config at prebuild; this project only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/icon.png' },
};
