export default {
  appName: 'Wary',
  tabs: { scan: 'Scan', history: 'History', tools: 'Tools', settings: 'Settings' },
  verdicts: { safe: 'Safe', suspicious: 'Suspicious', dangerous: 'Dangerous' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  tryAgain: 'Try again',
  saveFailed: 'That couldn’t be saved. Free up some space on your phone and try again.',
  missingServer:
    'This build of Wary has no server address. Build it again with EXPO_PUBLIC_API_URL set to an https address.',
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your saved scans are not affected.',
    action: 'Back to Scan',
  },
  startFailed: {
    title: 'Wary couldn’t start',
    message: 'Your settings couldn’t be read. Your saved scans are not affected.',
  },
};
