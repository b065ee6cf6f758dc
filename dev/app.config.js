const { getConfig } = require('expo/config');

const { exp } = getConfig(`${__dirname}/..`, { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle } = exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/mascot.png') },
};
