const { version } = require('../package.json');

module.exports = {
  name: 'Ginti',
  slug: 'ginti-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
