const { version } = require('../package.json');

// Only what the bundler needs. The development build itself is made from the root's config.
module.exports = {
  name: 'Afterfork',
  slug: 'afterfork',
  scheme: 'afterfork',
  version,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: true },
};
