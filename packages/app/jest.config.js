const phoneProjects = require('./test/phone/projects');

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    ...phoneProjects({ roots: ['<rootDir>/src'] }),
    { displayName: 'release', roots: ['<rootDir>/test/release'] },
  ],
};
