const shipsUntranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@noble',
  'marked',
  'github-slugger',
  '@hookform',
  'get-port',
];

module.exports = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/src/testing/native-modules.ts'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: [`node_modules/(?!${shipsUntranspiled.join('|')})`],
};
