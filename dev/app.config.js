const { name, slug, scheme, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
