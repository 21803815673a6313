export default {
  search: 'Search scans',
  clearSearch: 'Clear search',
  filter: 'Filter by verdict',
  all: 'All',
  today: 'Today',
  yesterday: 'Yesterday',
  product: 'Product',
  deleteScan: 'Delete %{title}',
  deleted: 'Scan deleted',
  empty: {
    title: 'No scans yet',
    message: 'Codes that you check appear here. They stay on this phone.',
    action: 'Scan a code',
  },
  noMatches: { title: 'No matching scans', message: 'Try other words, or another filter.' },
  loadFailed: { title: 'History couldn’t be opened', message: 'Your scans are still on this phone.' },
};
