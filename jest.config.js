// Date tests need a zone with daylight saving. Workers inherit the variable.
process.env.TZ = 'America/Chicago';

const setupFilesAfterEnv = ['<rootDir>/test/support/failOnConsole.js'];

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{acceptance,components,device,screens}/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [...setupFilesAfterEnv, '<rootDir>/test/support/setUpPhone.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{database,domain,store,utils}/*.test.js'],
      transformIgnorePatterns: ['/node_modules/'],
      setupFilesAfterEnv,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
