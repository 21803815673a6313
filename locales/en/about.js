export default {
  tagline: 'Look before you open.',
  version: 'Version %{version}',
  about: {
    title: 'About Wary',
    sections: [
      {
        title: 'What Wary does',
        paragraphs: [
          'Wary runs 14 checks on a QR code and tells you whether it is Safe, Suspicious or Dangerous before anything opens.',
          'It also reads food barcodes, estimates whether an image was made by AI, and has a clinical mode that hides health information.',
        ],
      },
      {
        title: 'What it can’t know',
        paragraphs: [
          'Safe means that Wary found no warning sign. A scam on an ordinary-looking or hacked site can still pass.',
          'A payment code that is intact can still belong to a thief. Check the name with the seller before you pay.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      { title: 'In short', paragraphs: ['Wary has no accounts, no tracking, no analytics and no ads.'] },
      {
        title: 'What goes to Wary’s server',
        paragraphs: [
          'A link’s host name, such as example.com, so that the server can read the site’s certificate. The rest of the link is never sent. Neither are numeric addresses, names on a private network, or names that hold health information.',
          'A product’s barcode, to look the product up and load its picture.',
          'Your store receipt, if you subscribe. The server asks Apple or Google whether it is active.',
          'Like any server, it also sees your phone’s internet address. It logs none of these and stores none of them. It keeps host names and internet addresses in memory for a short time, to answer faster and to limit abuse.',
        ],
      },
      {
        title: 'What a scanned site sees',
        paragraphs: [
          'Your phone doesn’t contact a scanned site until you tap to open it. Before that, the site and its name servers see only Wary’s server reading the certificate.',
          'Once you open it, in the safe browser too, the site and those it loads pictures from see your internet address.',
        ],
      },
      {
        title: 'What stays on this phone',
        paragraphs: [
          'Your history, camera pictures, photos, image results, settings and audit trail. They are kept out of iCloud and Android backups, so they don’t move to a new phone.',
          'Two-step secrets, sign-in tokens and pairing keys are never saved. Wi-Fi passwords are saved, and hidden until you tap them.',
          'Deleting a scan erases it. Deleting the app erases your history.',
        ],
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        title: 'Using Wary',
        paragraphs: [
          'Wary’s verdicts and image results are estimates and can be wrong. You decide what to open and whom to pay. To the extent that the law allows, Wary comes without warranty.',
          'Food alerts are information, not medical advice. The label on the pack is what counts, above all for allergies.',
          'Clinical mode helps you handle health information. It can miss some, and it doesn’t make you or your organization compliant with any law.',
        ],
      },
      {
        title: 'Wary Pro',
        paragraphs: [
          'Wary Pro is a monthly or yearly subscription, sold through the App Store or Google Play at the price shown before you subscribe.',
          'New subscribers may get 7 days free. Your store account is charged when the trial ends, and the subscription renews until you cancel it there, at least 24 hours before the next renewal.',
          'After you cancel, Pro lasts to the end of the period you paid for. The daily limits then return, and your data stays.',
          'The store handles refunds under its own terms, which also apply to your use of the app. Nothing here limits your rights as a consumer.',
        ],
      },
    ],
  },
  licences: {
    title: 'Licences',
    read: 'Read the licence',
    dataTitle: 'Data',
    dataCredits: [
      'Known sites and brands come in part from the Name Suggestion Index (BSD-3-Clause), top-sites (MIT) and Simple Icons (CC0), confirmed against the Tranco ranking. Ordinary words come from SCOWL, © 2000–2016 Kevin Atkinson. Address endings come from the Public Suffix List (MPL-2.0).',
      'The link model learned from PhishTank, JPCERT/CC, Phishing.Database, © OpenStreetMap contributors (ODbL), Wikidata, Hannousse and Yahiouche, All the Places, the .gov registry, and open lists of conferences and universities.',
    ],
  },
};
