// React Native's preset resolves as iOS. This runs the same tests with Android's files.
module.exports = {
  ...require('./jest.config'),
  displayName: 'android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
};
