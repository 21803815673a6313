import { render, fireEvent, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { HttpResponse, http } from 'msw';
import { Platform } from 'react-native';

import { getApiUrl } from '../../config/environment';
import { TEST_API_URL, setUpMswServer } from '../support/mswServer';
import { VALID_CERTIFICATE, createPlatformStandIns } from '../support/testServices';

// Only the native layer is replaced: every module of the app is the one that ships.
const mockNativeModules = {
  WaryBackupExclusion: { excludeDirectory: jest.fn() },
  WaryBilling: {
    addListener: () => ({ remove() {} }),
    getCurrentEntitlements: async () => [],
    getUnfinishedTransactions: async () => [],
    queryPurchases: async () => ({ responseCode: 0, purchases: [] }),
    startConnection: async () => ({ responseCode: 0 }),
  },
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name.startsWith('Wary') ? mockNativeModules[name] : expo.requireNativeModule(name),
  };
});
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/app/SQLite',
  openDatabaseAsync: () => jest.requireActual('../support/sqlJsConnection.mjs').openSqlJsConnection(),
}));
jest.mock('expo-linking', () => ({
  addEventListener: () => ({ remove() {} }),
  createURL: (path) => `wary://${path}`,
  getLinkingURL: () => null,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// require.context exists only in Metro.
jest.mock('../../routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

const server = setUpMswServer();

describe('the production entry', () => {
  let App;

  beforeAll(() => {
    process.env.EXPO_PUBLIC_API_URL = `${TEST_API_URL}/`;
    require('../../index');
    [App] = registerRootComponent.mock.lastCall;
  });

  test('takes a pasted link to a Safe verdict through the real services', async () => {
    server.use(http.post(`${TEST_API_URL}/v1/cert`, () => HttpResponse.json(VALID_CERTIFICATE)));
    render(<App />);

    fireEvent.press(await screen.findByLabelText('Paste', {}, { timeout: 30_000 }));
    fireEvent.changeText(screen.getByLabelText('Link or code'), 'https://www.paypal.com/');
    fireEvent.press(screen.getByLabelText('Check'));

    expect(await screen.findByText('Safe', {}, { timeout: 30_000 })).toBeOnTheScreen();
  });

  test('has a real service for every stand-in that the tests use', () => {
    const { createPhoneServices } = require('../../services/createPhoneServices');
    const { createPortableServices } = require('../../services/createPortableServices');

    const serviceNames = Object.keys({ ...createPortableServices(TEST_API_URL), ...createPhoneServices() });

    expect(serviceNames).toEqual(expect.arrayContaining(Object.keys(createPlatformStandIns())));
  });

  test('excludes the database directory from backups on iOS only', async () => {
    const { excludeDirectory } = mockNativeModules.WaryBackupExclusion;
    excludeDirectory.mockClear();

    await require('../../services/createPhoneServices').createPhoneServices().openConnection('wary.db');

    expect(excludeDirectory.mock.calls).toEqual(Platform.OS === 'ios' ? [['/app/SQLite']] : []);
  });
});

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'the server address %j is refused',
  (address) => {
    process.env.EXPO_PUBLIC_API_URL = address;

    expect(getApiUrl()).toBeNull();
  },
);
