const phoneProjects = require('./test/phone/projects');

module.exports = {
  testTimeout: 120_000,
  // In turn, so that the second platform finds every file compiled.
  maxWorkers: 1,
  projects: [
    ...phoneProjects({ roots: ['<rootDir>/src'] }),
    { displayName: 'release', roots: ['<rootDir>/test/release'] },
  ],
};
