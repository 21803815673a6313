export default {
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  data: 'Your data',
  clearHistory: {
    label: 'Clear history',
    hint: 'Deletes every scan on this phone',
    title: 'Clear all history?',
    message: 'Every scan is deleted from this phone. This can’t be undone.',
    action: 'Delete all scans',
    done: 'History cleared',
  },
};
