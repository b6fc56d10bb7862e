const tests = '\\.test\\.tsx?$|/testing/';
const nativeModules = [
  'react-native-(keychain|mmkv|image-picker|notify-kit|google-mobile-ads|nitro-modules)',
  '@react-native-(community/netinfo|google-signin|documents)',
  '@sentry/react-native',
].join('|');

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('app-and-server-meet-in-packages', { path: '^apps/([^/]+)/', pathNot: tests }, { path: '^apps/(?!$1/)' }),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid('domain-stands-alone', { path: '^packages/domain/' }, { path: '^packages/(?!domain/)' }),
    forbid('domain-is-pure', { path: '^packages/domain/', pathNot: tests }, { dependencyTypes: ['core'] }),
    forbid(
      'features-meet-at-their-index',
      { path: '^(apps/[^/]+)/src/features/([^/]+)/', pathNot: tests },
      { path: '^$1/src/features/(?!$2/)[^/]+/(?!index\\.tsx?$)' },
    ),
    forbid(
      'base-layers-know-no-feature',
      { path: '^apps/[^/]+/src/(ui|api|platform)/', pathNot: tests },
      { path: '^apps/[^/]+/src/(features|shell)/' },
    ),
    forbid('features-know-no-shell', { path: '^apps/app/src/features/', pathNot: tests }, { path: '/src/shell/' }),
    forbid(
      'native-modules-stay-in-platform',
      { path: '^apps/app/src/(?!platform/)', pathNot: tests },
      { path: `(^|node_modules/)(${nativeModules})` },
    ),
    forbid(
      'no-ads-in-chat-or-tier-editor',
      { path: '^apps/app/src/features/(chat|tier-editor)/' },
      { path: '^apps/app/src/features/ads/', reachable: true },
    ),
    forbid(
      'source-uses-no-test-code',
      { path: '^(apps|packages)/[^/]+/src/', pathNot: tests },
      { path: '/src/.*testing/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
