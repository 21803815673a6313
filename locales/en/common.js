export default {
  tabs: { scan: 'Scan', history: 'History', tools: 'Tools', settings: 'Settings' },
  verdicts: { safe: 'Safe', suspicious: 'Suspicious', dangerous: 'Dangerous' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  tryAgain: 'Try again',
  saveFailed: 'That couldn’t be saved. Free up some space on your phone and try again.',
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
