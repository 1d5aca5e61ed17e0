module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{apps,packages,dev,test,scripts}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
    },
  ],
};
