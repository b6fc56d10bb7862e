// Stand-ins for the native halves only. Their state outlives `jest.resetModules()`, as a phone's outlives the app.
import '@shopify/flash-list/jestSetup';
import { device } from './device';

const mockDevice = device;

jest.mock('react-native-mmkv', () => ({
  createMMKV({ id }) {
    const file = (mockDevice.files[id] ??= new Map());
    return {
      getString: (key) => file.get(key),
      getAllKeys: () => [...file.keys()],
      remove: (key) => file.delete(key),
      clearAll: () => file.clear(),
      set(key, value) {
        if (mockDevice.isFull) throw new Error('No space left on device');
        file.set(key, value);
      },
    };
  },
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async ({ service }) => mockDevice.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    mockDevice.keychain.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => mockDevice.keychain.delete(service),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: (listener) => mockDevice.watchNetwork(listener),
}));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    requestPermission: async () => ({ authorizationStatus: 1 }),
    createChannel: async ({ id }) => id,
    cancelTriggerNotifications: async () => mockDevice.reminders.clear(),
    createTriggerNotification: async (notification) => mockDevice.reminders.set(notification.id, notification),
    getInitialNotification: async () => null,
    onBackgroundEvent() {},
    onForegroundEvent(listener) {
      mockDevice.tapReminder = (notification) => listener({ type: 1, detail: { notification } });
      return () => {};
    },
  },
}));

jest.mock('react-native-google-mobile-ads', () => ({
  __esModule: true,
  default: () => ({ setRequestConfiguration: async () => {}, initialize: async () => [] }),
  AdsConsent: { gatherConsent: async () => ({ canRequestAds: true }) },
  BannerAd: ({ requestOptions }) => void mockDevice.adRequests.push(requestOptions),
  BannerAdSize: { BANNER: 'BANNER' },
  MaxAdContentRating: { T: 'T' },
  TestIds: { BANNER: 'test-banner' },
}));
