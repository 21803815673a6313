export default {
  title: 'Safe browser',
  open: 'Open in safe browser',
  openFailed: 'The safe browser couldn’t open. Free up some space on your phone and try again.',
  confirmOpen: {
    title: 'Open %{domain}?',
    message: 'This link is Dangerous. The site will see that you opened it. JavaScript and typing stay off.',
    action: 'Open anyway',
  },
  closed: {
    title: 'This page was closed',
    message: 'The safe browser keeps nothing. Open the link again from its scan in History.',
    action: 'Go to History',
  },
  loading: 'Following the link, without cookies',
  pageLabel: 'Page from %{host}',
  previousPage: 'Previous page',
  backToVerdict: 'Back to the verdict',
  notEncrypted: 'Not encrypted',
  notWebLink: 'That link is for another app, so it wasn’t opened.',
  destinationHidden: {
    label: 'Destination hidden',
    message: 'This page relies on a script, which may send you somewhere else.',
  },
  chain: {
    label: 'Redirect chain',
    count: { one: 'Redirected once', other: 'Redirected %{count} times' },
    dangerousHop: '%{host}, Dangerous',
  },
  javaScript: {
    label: 'JavaScript',
    off: 'Off: no scripts or typing',
    on: 'On for this page only',
    dangerous: 'Off for Dangerous links',
    password: 'Off to guard passwords',
  },
  passwordBlock: {
    title: 'Password request blocked',
    otherSite: 'You scanned %{scannedDomain}, but %{domain} is asking for a password.',
    unsafeSite: '%{domain} is asking for a password, and Wary can’t call this site Safe.',
    showReadOnly: 'Read with typing turned off',
  },
  stops: {
    dangerous: {
      title: 'The next address is Dangerous',
      message: 'Wary stopped before contacting %{domain}. If you go on, JavaScript and typing stay off.',
      action: 'Continue anyway',
    },
    unencrypted: {
      title: 'No secure connection',
      message:
        'Wary couldn’t open %{domain} with encryption. Without it, others on your network can read or change the page.',
      action: 'Open without encryption',
    },
    privateHost: {
      title: 'Private address blocked',
      message: 'This link points into a home or office network, such as a router. Wary didn’t contact it.',
    },
    notWeb: {
      title: 'Not a web address',
      message:
        'This link tried to open something other than a web page, such as another app. Wary stopped it.',
    },
    longAddress: {
      title: 'Address too long',
      message: 'This link leads to an address that is too long to check. Wary didn’t contact it.',
    },
    tooManyHops: {
      title: 'Too many redirects',
      message: 'This link passes through more than %{maxHopCount} addresses, so Wary stopped following it.',
    },
    loop: {
      title: 'Redirect loop',
      message: 'This link keeps returning to the same address. Some sites do that when cookies are off.',
    },
    download: {
      title: 'Download cancelled',
      message:
        'This link leads to a file, such as a PDF or an app, and not to a web page. Nothing was saved.',
    },
    tooLarge: {
      title: 'Page too large',
      message: 'The safe browser opens pages of up to %{maxMegabytes} MB.',
    },
    timeout: {
      title: 'The site took too long',
      message: '%{domain} didn’t send its page within %{timeoutSeconds} seconds.',
    },
    unreachable: {
      title: 'Couldn’t reach the site',
      message: 'Wary couldn’t connect to %{domain}. Check your connection and try again.',
    },
    notFound: { title: 'Page not found', message: '%{domain} has no page at this address.' },
    siteError: {
      title: 'The site didn’t send the page',
      message: '%{domain} has a problem, or turns away visitors without cookies and scripts.',
    },
    unreadable: { title: 'This page couldn’t be shown', message: 'Wary closed it. Nothing was saved.' },
  },
};
