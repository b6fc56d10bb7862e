module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod re-exports namespaces, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    api.env('test')
      ? '@babel/plugin-transform-dynamic-import'
      : [
          'transform-inline-environment-variables',
          { include: ['BACKEND_URL', 'GOOGLE_IOS_CLIENT_ID', 'ADMOB_UNIT_ANDROID', 'ADMOB_UNIT_IOS'] },
        ],
  ],
});
