import { createHash, randomUUID } from 'node:crypto';

import { createAppServices } from '../../services/createAppServices';
import { openSqlJsConnection } from './sqlJsConnection.mjs';
import { createAiImageStandIns } from './stand-ins/aiImage';
import { createBrowserStandIns } from './stand-ins/browser';
import { createClinicalStandIns } from './stand-ins/clinical';
import { createFoodStandIns } from './stand-ins/food';
import { createProStandIns } from './stand-ins/pro';

export const VALID_CERTIFICATE = {
  org: 'Example, Inc.',
  country: 'US',
  issuer: 'Example Trust',
  validFrom: '2020-01-01T00:00:00.000Z',
  validTo: '2099-01-01T00:00:00.000Z',
  valid: true,
  reason: null,
};

function createEventSource() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => Promise.all([...listeners].map((listener) => listener(event))),
  };
}

function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
    async mergeItem(key, json) {
      items.set(key, JSON.stringify({ ...JSON.parse(items.get(key) ?? '{}'), ...JSON.parse(json) }));
    },
  };
}

function createManualClock() {
  let time = new Date(2027, 0, 8, 12).getTime();
  return {
    getTime: () => time,
    setTime: (newTime) => (time = newTime),
    advanceTime: (durationMs) => (time += durationMs),
  };
}

/** In-memory I/O services. Pass one result to the app twice to simulate a restart. */
export function createPlatformStandIns(overrides = {}) {
  const clock = overrides.clock ?? createManualClock();
  const lifecycleEvents = createEventSource();
  const reconnectEvents = createEventSource();
  const connectionPromise = openSqlJsConnection();

  return {
    appearance: { setTheme: jest.fn() },
    appLifecycle: {
      isActive: () => true,
      addStateListener: lifecycleEvents.addListener,
      emitState: lifecycleEvents.emitEvent,
    },
    certApi: { fetchCertificate: jest.fn(async () => VALID_CERTIFICATE) },
    clipboard: { writeText: jest.fn(async () => {}) },
    clock,
    crypto: {
      createUuid: randomUUID,
      computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    externalApps: { openUrl: jest.fn(async () => {}) },
    haptics: { playVerdict: jest.fn() },
    keyValueStorage: createMemoryStorage(),
    network: { addReconnectListener: reconnectEvents.addListener, emitReconnect: reconnectEvents.emitEvent },
    openConnection: () => connectionPromise,
    photoCodeReader: { readCodes: jest.fn(async () => []) },
    photoPicker: { pickPhotos: jest.fn(async () => []) },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    textSharing: { shareText: jest.fn(async () => {}) },
    ...createAiImageStandIns({ clock }),
    ...createBrowserStandIns({ clock }),
    ...createClinicalStandIns({ clock }),
    ...createFoodStandIns({ clock }),
    ...createProStandIns({ clock }),
    ...overrides,
  };
}

export function createTestServices(overrides) {
  return createAppServices(createPlatformStandIns(overrides));
}
