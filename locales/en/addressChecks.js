export default {
  homoglyph: {
    title: 'Look-alike letters',
    reasons: {
      plain: 'The name has no look-alike letters from other alphabets.',
      international: 'The name uses international letters in an ordinary way.',
      imitation: 'The name uses look-alike letters to pass for %{brandDomain}.',
      mixedScripts: 'The name mixes alphabets, a trick for passing as another site.',
      wholeScript: 'The name looks like Latin letters but is written in another alphabet.',
      oddCharacters: 'The name has unusual characters that can pass for ordinary ones.',
    },
  },
  lookalike: {
    title: 'Brand lookalike',
    reasons: {
      none: 'Doesn’t imitate a brand that Wary knows.',
      digitDisguise: '“%{name}” has the digit %{found} in place of the letter %{expected}.',
      letterDisguise: '“%{name}” has “%{found}” in place of “%{expected}”.',
      foreignLetters: '“%{name}” has a look-alike character in place of the letter %{expected}.',
      typo: '“%{name}” is spelt almost like %{brand}, whose site is %{brandDomain}.',
      brandPlusWord: 'The name borrows from %{brand}, whose own site is %{brandDomain}.',
      otherEnding: 'It has the name of %{brand} with a different ending. The real site is %{brandDomain}.',
      subdomain: 'The address starts like %{brand}, but the site is really %{domain}.',
      domainInSubdomain: 'The address starts like %{brand}’s own site, but it is really %{domain}.',
      path: 'The address mentions %{brand}, but the site is really %{domain}.',
    },
  },
  tld: {
    title: 'Address ending',
    reasons: {
      ordinary: 'Not an ending that scams favour.',
      knownSite: '.%{ending} is common in scams, but this site is well known.',
      abused: '.%{ending} is common in scams.',
      fileName: '.%{ending} makes this website look like a file.',
    },
  },
  shortener: {
    title: 'Hidden destination',
    reasons: {
      direct: 'Not a known short link, and it names no other site.',
      knownDestination: 'It may pass you on to %{destination}, which Wary checked too.',
      shortener: 'This is a short link from %{domain}, which hides where it leads.',
      qrRedirector: 'This goes through the QR service %{domain}, which hides where it leads.',
      redirect: 'This link can pass you on to another site, %{destination}.',
      manyTargets: 'This link carries so many other addresses that Wary can’t tell where it leads.',
    },
  },
  length: {
    title: 'Address length',
    reasons: {
      ordinary: 'An ordinary length.',
      manyParts: 'The name has many parts in front of the real site, %{domain}.',
      longName: 'The name is long enough to push the real site off the screen.',
      longAddress: 'The address is unusually long, which can hide what it carries.',
    },
  },
  trust: {
    title: 'Domain trust',
    reasons: {
      known: 'A well-known site.',
      unknownVerified: 'Wary doesn’t know this site, but found nothing against it.',
      unknown: 'Wary doesn’t know this site.',
      hiddenDestination: 'Whoever made this link chose where it leads, so its name is no guide.',
      freeHosting: 'Anyone can publish a site on %{service}, so the name doesn’t prove who made it.',
      publicPage: 'Anyone can publish a page like this on %{service}.',
      publicForm: 'Anyone can make a form like this. Never type a password or card number into it.',
      paymentLure:
        'The name is about paying for parking, a toll, a fine or a parcel, but Wary knows no such operator.',
      accountLure: 'The name is made of words like “login” and “verify”, as fake sign-in pages often are.',
      plantedPage: 'The page sits among the site’s system files, where hackers hide fake pages.',
      scamLikeDigits: 'The name is full of digits, like many throwaway scam sites.',
      scamLikeLetters: 'The name looks like random letters, like many throwaway scam sites.',
      scamLikeName: 'Wary doesn’t know this site, and its name resembles those of scam sites.',
      scamLikePath: 'Wary doesn’t know this site, and the address resembles those of scam pages.',
      impersonation: 'This site isn’t %{brand}’s, and it shows several signs of posing as it.',
    },
  },
};
