import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'wary.settings.v1';

const DEFAULT_SETTINGS = {
  theme: 'system',
  clinicalMode: false,
  retentionDays: null,
  biometricLock: false,
  jsDefaultOn: false,
};

export function createSettings({ keyValueStorage }) {
  const store = createStore(() => DEFAULT_SETTINGS);

  async function loadSettings() {
    const storedJson = await keyValueStorage.getItem(STORAGE_KEY);
    store.setState(JSON.parse(storedJson ?? '{}'));
  }

  async function saveSettings(changes) {
    await keyValueStorage.mergeItem(STORAGE_KEY, JSON.stringify(changes));
    store.setState(changes);
  }

  return { store, getSettings: store.getState, loadSettings, saveSettings };
}
