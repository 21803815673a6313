export default {
  title: 'Wary Pro',
  allowance: {
    summary: '%{scans} · %{urlChecks} left today',
    none: 'No free scans left today',
    scans: { one: '1 scan', other: '%{count} scans' },
    urlChecks: { one: '1 link check', other: '%{count} link checks' },
  },
  reasons: {
    scans:
      'You’ve used today’s %{limit} free scans, so this code wasn’t checked. They come back at midnight.',
    urlChecks:
      'You’ve used today’s %{limit} free link checks, so this code wasn’t checked. They come back at midnight.',
    aiAnalyses: 'You’ve used today’s free AI image check. It comes back at midnight.',
    browserUses:
      'You’ve used today’s %{limit} free safe browser visits, so this link wasn’t opened. They come back at midnight.',
    clinical: 'Clinical mode is part of Wary Pro.',
    upgrade: 'Check as much as you like, every day.',
    changePlan: 'Both plans include everything. Choose how often you pay.',
  },
  benefits: {
    scans: 'Unlimited scans and link checks',
    browser: 'Unlimited safe browsing',
    images: 'AI image check and library sweep',
    clinical: 'Clinical mode',
  },
  plans: {
    yearly: { name: 'Yearly', price: '%{price} / year', charge: '%{price} a year' },
    monthly: { name: 'Monthly', price: '%{price} / month', charge: '%{price} a month' },
  },
  paywall: {
    planGroup: 'Plan',
    loading: 'Getting prices from the store',
    trial: '%{duration} free',
    currentPlan: 'Your plan',
    subscribe: 'Subscribe',
    switchPlan: 'Switch plan',
    trialCharge: 'Free for %{duration}, then %{charge} from %{date}.',
    immediateCharge: '%{charge}, starting today.',
    switchCharge: '%{charge}. The store shows the start date before you confirm.',
    renewal: 'Renews until you cancel in your store account.',
    restore: 'Restore',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  confirmations: {
    restored: 'Wary Pro is restored',
    planChanged: 'Your plan change is confirmed',
  },
  notices: {
    pending: {
      title: 'Waiting for approval',
      message: 'Pro starts by itself once the payment is approved. You don’t need to wait here.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check the payment method in your store account and try again.',
    },
    unavailable: {
      title: 'The store isn’t available',
      message: 'Check that you’re online, signed in to the store and allowed to make purchases.',
    },
    unconfirmed: {
      title: 'Your subscription couldn’t be confirmed',
      message: 'Check that it is active in your store account, then restore it while you’re online.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Wary Pro. If you used another account, sign in to that one.',
    },
  },
  settings: {
    title: 'Your plan',
    free: 'Free plan',
    freeHint: 'Daily limits reset at midnight',
    resources: {
      scans: 'Scans',
      urlChecks: 'Link checks',
      aiAnalyses: 'AI image checks',
      browserUses: 'Safe browser visits',
    },
    remaining: '%{remaining} of %{limit} left',
    upgrade: 'Get Wary Pro',
    proPlan: 'Wary Pro · %{plan}',
    trial: { one: 'Free trial: 1 day left.', other: 'Free trial: %{count} days left.' },
    firstCharge: 'First payment on %{date}.',
    renews: 'Renews on %{date}.',
    ends: 'Ends on %{date}.',
    provisional: 'Wary is still confirming your subscription. Meanwhile, Pro is on until %{date}.',
    changePlan: 'Change plan',
    manage: 'Manage subscription',
    restore: 'Restore purchases',
  },
};
