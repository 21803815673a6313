const DEFAULT_PHONE = {
  hasPasscode: true,
  hasSensor: true,
  isEnrolled: true,
  isRooted: false,
  osName: 'iOS',
  osVersion: '26.2',
};

// To play another phone: localStorage.setItem('dev.phone', '{"hasPasscode":false}').
const getPhone = () => ({ ...DEFAULT_PHONE, ...JSON.parse(localStorage.getItem('dev.phone')) });

async function downloadJsonFile(fileName, json) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createClinicalStandIns() {
  return {
    appSwitcher: { hidePreview: async () => {}, showPreview: async () => {} },
    biometrics: {
      hasPasscode: async () => getPhone().hasPasscode,
      hasSensor: async () => getPhone().hasSensor,
      isEnrolled: async () => getPhone().isEnrolled,
      authenticate: async (promptMessage) =>
        window.confirm(`${promptMessage}\n\nOn a phone, this is the biometric prompt. OK passes it.`),
    },
    deviceFacts: {
      getOs: () => ({ osName: getPhone().osName, osVersion: getPhone().osVersion }),
      isRooted: async () => getPhone().isRooted,
    },
    fileSharing: { shareJsonFile: downloadJsonFile },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`dev.secureStorage.${key}`),
      setItem: async (key, value) => localStorage.setItem(`dev.secureStorage.${key}`, value),
    },
  };
}
