export default {
  known: 'A well-known site with a valid certificate. No warning signs found.',
  unknownVerified:
    'Wary doesn’t know this site, but its certificate is valid and there are no warning signs.',
  knownLinks: 'This links only to well-known sites with valid certificates. No warning signs found.',
  unknownVerifiedLinks:
    'This links to a site that Wary doesn’t know, but its certificate is valid and there are no warning signs.',
  knownUnverified: 'This is a well-known site. Only its certificate is still unchecked.',
  unknownUnverified:
    'Wary doesn’t know this site, and its certificate is still unchecked. Don’t sign in or pay yet.',
  lookalike: 'This looks like %{brand} but isn’t. Don’t sign in or pay here.',
  possibleLookalike: 'This looks like %{brand} but isn’t one of its known sites. Don’t sign in or pay here.',
  finding: '%{finding}',
  minorFinding: '%{finding} Nothing else is wrong.',
  suspiciousFinding: '%{finding} Go on only if you trust where it came from.',
  dangerousFinding: '%{finding} Don’t open it.',
  payment: 'This sends money to %{payee}. Wary can’t verify the payee, so confirm the name with the seller.',
  paymentToAccount:
    'This sends money to account %{account}. Wary can’t verify the payee, so confirm it with the seller.',
  paymentToUnnamed:
    'This code names no payee. Confirm the name in your bank’s app with the seller before you pay.',
  paymentFinding: 'Don’t pay with this code. %{finding}',
  changedPayee: 'This shop’s code paid a different account last time. Ask the staff before you pay.',
  kinds: {
    text: 'Plain text, with no links or scripts in it.',
    wifi: 'The details of a protected Wi-Fi network. No warning signs found.',
    vcard: 'A contact card, with no links or scripts in it.',
    event: 'A calendar event, with no links or scripts in it.',
    email: 'This drafts an e-mail. Check who gets it before you send.',
    sms: 'This drafts a text message. Check the number before you send.',
    phone: 'A phone number. Wary can’t tell who answers, and never dials by itself.',
    location: 'A place on the map. No warning signs found.',
    twoStep: 'This adds an account to an authenticator app. Keep the code to yourself.',
    healthCard: 'A health card with personal medical details. Show it only to people who need it.',
    consumerCode: 'This holds a payer’s own account details. Show it only at a till.',
    transferSlip: 'The code from a transfer slip. It pays no one, and only a bank can confirm the transfer.',
  },
};
