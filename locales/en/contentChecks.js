export default {
  scheme: {
    title: 'Link type',
    reasons: {
      https: 'Uses an encrypted https connection.',
      httpsAssumed: 'The code doesn’t say http or https, so Wary assumes an encrypted https connection.',
      upgraded: 'Written as http, but the site has a valid certificate, so Wary opens it as https.',
      http: 'Uses http, which isn’t encrypted. Don’t type anything private there.',
      ordinary: 'An ordinary kind of code that does nothing by itself.',
      payment: 'A standard payment code. No money moves until you approve it in your bank’s app.',
      openNetwork: 'This network is open, so people nearby may see what you do on it.',
      weakNetwork: 'This network uses WEP, a weak encryption that is easy to break.',
      shortCode: 'This texts a short code, which can add a charge to your phone bill.',
      recurringOffer: 'Your bank’s app will also offer to set up repeated payments. Read the terms first.',
      unreadable: 'Wary couldn’t read this code, so it can’t say that it is safe.',
      tooLong: 'This is longer than any QR code can hold, so Wary didn’t check it.',
      tooManyLinks: 'This holds more links than Wary can check. A harmful one could be hidden among them.',
      brokenLink: 'This holds a broken address, so Wary can’t tell where it leads. Don’t open it.',
      unknownApp:
        'This opens another app, and Wary can’t check what it does there. Use it only if you expected it.',
      storePage:
        'This opens an app store page. The app itself is not checked, so see who made it before you install.',
      serviceCode: 'This is a phone service code. Dialling it can change your settings or cost money.',
      deviceLinking:
        'Approving this signs someone else in to your account. Go on only if you started it on your own screen.',
      passkey:
        'This is a passkey sign-in. Scan it with your phone’s own camera, and only if you started it yourself.',
      twoStepExport:
        'This is an export of two-step secrets. Anyone who scans it can make your sign-in codes, so show it to no one.',
      walletConnection:
        'This connects your crypto wallet to a site that the code doesn’t name. Go on only if you started it yourself.',
      esim: 'This installs a mobile plan on your phone. Use it only if it came from a carrier that you chose.',
      devicePairing: 'This pairs your phone with another device. Go on only if that device is yours.',
      vpn: 'This sends your internet traffic through someone’s server. Use it only if you trust who runs it.',
      mandate: 'This sets up repeated payments from your account. Approve it only if you meant to subscribe.',
      crypto: 'This is a crypto payment, which can’t be reversed. Confirm the whole address with the seller.',
      script: 'This runs a script instead of opening a page. Don’t open it.',
      embeddedFile: 'This opens a page or file hidden inside the code itself. Don’t open it.',
      appCommand: 'This launches an app with a hidden command. Don’t open it.',
      appInstall: 'This installs an app from outside the App Store. Don’t open it.',
      callForwarding:
        'This service code forwards your calls, sign-in codes included, to another number. Don’t dial it.',
      factoryReset: 'This service code erases some phones. Don’t dial it.',
      tokenApproval: 'This lets another address spend your tokens. Don’t approve it.',
    },
  },
  'ip-host': {
    title: 'Numeric address',
    reasons: {
      named: 'Has a name, not a bare number.',
      numeric: 'The link goes to a bare number instead of a name, which hides who runs it.',
      private:
        'The link goes to a bare number that belongs to no public site, such as a device on your network.',
    },
  },
  credentials: {
    title: 'Text before @',
    reasons: {
      none: 'Nothing is put in front of the site’s name.',
      userinfo: 'The link has a sign-in name before an @. The real site is %{domain}.',
      posesAsSite: 'The name before the @ is a decoy. The link really goes to %{domain}.',
    },
  },
  injection: {
    title: 'Hidden scripts',
    reasons: {
      none: 'No scripts found, plain or encoded.',
      scriptTag: 'This holds a script that could take over a page.',
      scriptUrl: 'This holds an address that runs a script.',
      eventHandler: 'This holds page code that runs a script by itself.',
      activeMarkup: 'This holds page code that loads other content.',
      encoded: 'This holds a script that was encoded to hide it.',
      tooDeep: 'Part of this is encoded so many times that Wary couldn’t read it.',
    },
  },
  executable: {
    title: 'App download',
    reasons: {
      none: 'The address names no app or program.',
      phoneApp: 'The link downloads an app (.%{extension}) from outside the app store.',
      profile: 'The link downloads a profile (.%{extension}) that can take control of your phone’s settings.',
      program: 'The link downloads a program (.%{extension}).',
      doubleExtension:
        'The link downloads a program (.%{extension}) that is named to look like a .%{decoy} file.',
    },
  },
  'emv-crc': {
    title: 'Payment checksum',
    reasons: {
      intact: 'The code is intact. That doesn’t prove who owns it.',
      validIban: 'The account number’s check digits are right. That doesn’t prove who owns it.',
      altered: 'This payment code was altered or damaged after it was made. Don’t pay with it.',
      missing: 'This payment code has lost its checksum, so it may have been altered. Don’t pay with it.',
      lowerCase:
        'This code is badly made: its checksum has the right value, but in lower case. Ask the seller for a new code.',
      droppedZero:
        'This code is badly made: its checksum lacks a leading zero. Ask the seller for a new code.',
      invalidIban: 'The account number (IBAN) fails its check, so it was altered or mistyped. Don’t pay it.',
    },
  },
  'emv-sanity': {
    title: 'Payee and amount',
    reasons: {
      complete: 'Has an account to pay and a proper amount.',
      openAmount: 'Has an account to pay, and sets no amount.',
      changedPayee: 'Same name and city, different account.',
      noAccount: 'This payment code has no account to pay. Ask the seller for a new code.',
      invalidAmount: 'The amount is negative or isn’t a number. Ask the seller for a new code.',
      repeatedField:
        'A detail appears twice, so your bank could pay someone else or another amount. Ask for a new code.',
      malformed:
        'This payment code is badly made, and Wary couldn’t read all of it. Ask the seller for a new code.',
    },
  },
  certificate: {
    title: 'Certificate',
    reasons: {
      valid: 'Issued to %{organization}, and valid.',
      validUnnamed: 'Valid, but it names no organization.',
      notVerified:
        'The certificate is not verified. Checking it needs a connection and an answer from the site.',
      numericHost: 'The certificate is not verified, because Wary never looks up a bare number.',
      privateHost: 'This isn’t the name of a public site, so its certificate is not verified.',
      unusualPort: 'The link uses an unusual port number, so its certificate is not verified.',
      personalData: 'The site’s name holds personal data, so it stays on this phone and is not verified.',
      hostLimit: 'Wary checks five sites in one code, so the others are not verified.',
      expired: 'The site’s certificate has expired.',
      notYetValid: 'The site’s certificate isn’t valid yet.',
      wrongName: 'The site shows a certificate that belongs to another site.',
      selfSigned: 'The site made its own certificate, so nobody vouches for it.',
      untrusted: 'The site’s certificate comes from an issuer that isn’t trusted.',
      invalid: 'The site’s certificate isn’t valid.',
    },
  },
};
