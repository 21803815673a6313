export default {
  title: 'Certificate',
  chips: { valid: 'Valid', invalid: 'Not valid', notVerified: 'Not verified' },
  issuer: 'Issued by',
  statedIssuer: 'Stated issuer',
  unnamedIssuer: 'Not named',
  selfIssuer: 'The site itself',
  untrustedIssuer: 'An unknown authority',
  starts: 'Starts',
  expires: 'Expires',
  expired: 'Expired',
  recheck: 'Check again',
  source: 'Read by Wary’s server. Only the host name was sent.',
  validCaveat: 'A valid certificate keeps the connection private. It doesn’t make a site honest.',
  noOrganization: {
    title: 'No organization named',
    message: 'That’s normal for most sites.',
  },
  checking: {
    title: 'Checking the certificate…',
    message: 'Only the host name goes to Wary’s server.',
  },
  unread: {
    title: 'Couldn’t be read',
    message: 'You may be offline, or the site didn’t answer properly. Checking again is free.',
  },
  invalid: {
    expired: {
      title: 'Out of date',
      message: 'The site’s certificate has run out, so it no longer proves who you are connected to.',
    },
    'not-yet-valid': {
      title: 'Not started yet',
      message: 'The site’s certificate starts on a later date, so it proves nothing today.',
    },
    'wrong-name': {
      title: 'For another site',
      message: 'The certificate was issued for a different address than the one in this link.',
    },
    'self-signed': {
      title: 'Self-signed',
      message: 'The site made its own certificate. Nobody else vouches for it.',
    },
    untrusted: {
      title: 'Issuer not trusted',
      message: 'No authority that browsers trust vouches for this certificate.',
    },
  },
  unsent: {
    privateHost: {
      title: 'Private address',
      message: 'This isn’t the name of a public site, so Wary didn’t send it to its server.',
    },
    numericHost: {
      title: 'Numeric address',
      message: 'This link has a number in place of a site name. Wary never sends those to its server.',
    },
    unusualPort: {
      title: 'Unusual port',
      message:
        'This link has a port number after the site’s name. Wary reads certificates only on the standard port.',
    },
    personalData: {
      title: 'Kept private',
      message: 'This address may hold health information, so Wary didn’t send it to its server.',
    },
    hostLimit: {
      title: 'Too many sites',
      message: 'This code links to more sites than Wary checks at once. Paste this link alone to check it.',
    },
  },
};
