function createManualMonotonicClock() {
  let time = 0;
  return { getTime: () => time, advanceTime: (durationMs) => (time += durationMs) };
}

export function createClinicalStandIns() {
  const secureItems = new Map();
  return {
    appSwitcher: { hidePreview: jest.fn(async () => {}), showPreview: jest.fn(async () => {}) },
    biometrics: {
      hasPasscode: jest.fn(async () => true),
      hasSensor: jest.fn(async () => true),
      isEnrolled: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
    },
    deviceFacts: {
      getOs: jest.fn(() => ({ osName: 'iOS', osVersion: '26.2' })),
      isRooted: jest.fn(async () => false),
    },
    fileSharing: { shareJsonFile: jest.fn(async () => {}) },
    monotonicClock: createManualMonotonicClock(),
    secureStorage: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => secureItems.set(key, value)),
      clearItems: () => secureItems.clear(),
    },
  };
}
