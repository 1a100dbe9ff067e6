const phoneProjects = require('../../packages/app/test/phone/projects');

module.exports = {
  testTimeout: 600_000,
  // In turn, so that the second platform finds every file compiled.
  maxWorkers: 1,
  // An app never ends by itself: its network probe and its caches keep timers for good.
  forceExit: true,
  // With the app's own root, the two sets of phone tests share one cache of compiled files.
  projects: phoneProjects({ rootDir: `${__dirname}/../../packages/app`, roots: [__dirname] }),
};
