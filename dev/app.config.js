const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true, isPublicConfig: true });

// Expo Go and the browser need none of the native build settings.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  ios: appConfig.ios,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single' },
};
