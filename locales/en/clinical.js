export default {
  phi: {
    title: 'Contains health information',
    masked: 'Patient details are hidden here, in History and in what you copy or share.',
    unmasked: 'This code seems to hold personal or patient details. Take care before you copy or share it.',
  },
  settings: {
    title: 'Clinical',
    mode: { label: 'Clinical mode', hint: 'Hides patient details and keeps an audit trail' },
    modeNeedsPro: 'Hides patient details and keeps an audit trail. Needs Pro.',
    lock: { label: 'Biometric lock', hint: 'At launch and after 2 minutes away' },
    noPasscode: 'Wary can’t lock, because this phone has no passcode. Set one in your phone’s settings.',
    notConfirmed: 'Wary couldn’t confirm it’s you, so nothing changed.',
    trailHint: 'View, verify and export',
    confirmTurnOff: {
      title: 'Turn off clinical mode?',
      message: 'Patient details will show again, and you’ll need Pro to turn it back on.',
      confirmLabel: 'Turn off',
    },
  },
  retention: {
    label: 'Keep scans for',
    hint: 'Older scans are deleted when Wary opens',
    days: '%{count} days',
    unlimited: 'No limit',
    confirmTitle: 'Keep scans for %{count} days?',
    confirmMessage: {
      zero: 'No scans are that old yet. From now on, older ones are deleted for good.',
      one: '1 scan is older and will be deleted now. This can’t be undone.',
      other: '%{count} scans are older and will be deleted now. This can’t be undone.',
    },
    confirmAction: { zero: 'Set the limit', one: 'Delete 1 scan', other: 'Delete %{count} scans' },
    purgeFailed: 'Old scans couldn’t be deleted. Free up some space on your phone and reopen Wary.',
  },
  lock: {
    locked: { title: 'Wary is locked', message: 'Use your face, fingerprint or passcode to continue.' },
    action: 'Unlock',
    refused: 'Wary couldn’t confirm it’s you. Try again.',
    noPasscode: {
      title: 'This phone has no passcode',
      message: 'Wary can’t lock until you set one in your phone’s settings. Patient details stay hidden.',
    },
    continue: 'Continue without a lock',
    unrecorded: 'This unlock couldn’t be added to the audit trail. Free up some space on your phone.',
    prompts: {
      unlock: 'Unlock Wary',
      turnOffMode: 'Turn off clinical mode',
      turnOffLock: 'Turn off the lock',
    },
  },
  trail: {
    title: 'Audit trail',
    verify: 'Verify',
    export: 'Export',
    backupNote:
      'The trail is kept only on this phone and holds no scanned text. An export is its only backup.',
    entryCount: { one: '1 entry', other: '%{count} entries' },
    entryNumber: 'Entry %{seq}',
    empty: { title: 'No entries yet', message: 'Turn on clinical mode in Settings to start the trail.' },
    loadFailed: { title: 'The trail couldn’t be read', message: 'Nothing was changed.' },
    verifyFailed: 'The trail couldn’t be checked. Try again.',
    exportFailed: 'The export couldn’t be made. Free up some space on your phone and try again.',
    intact: 'The trail is intact',
    intactMessage: {
      one: 'The only entry is as it was written.',
      other: 'Entries 1 to %{count} are as they were written, and none is missing.',
    },
    broken: 'Chain break at entry %{seq}',
    breakReasons: {
      edited: 'This entry was changed after it was written.',
      unlinked: 'This entry doesn’t follow from the one before it, so one of them was replaced.',
      missing: 'The entry first written here was removed.',
      rebuilt: 'The trail was rewritten at or before this entry.',
      unanchored:
        'The phone’s secure record of the trail was lost, so entries up to here can’t be confirmed.',
    },
    breakAdvice: 'Export the trail and tell whoever looks after privacy where you work.',
    earlierMissing: {
      title: 'An earlier trail is missing',
      message: 'Wary was reinstalled or its data was erased. Only an export can show the earlier entries.',
    },
    actions: {
      scan: {
        created: 'Code scanned',
        viewed: 'Scan viewed',
        copied: 'Scan copied',
        shared: 'Scan shared',
        deleted: 'Scan deleted',
      },
      browser: { opened: 'Link opened in the safe browser' },
      history: {
        cleared: 'History cleared',
        purged: { one: '1 old scan deleted', other: '%{count} old scans deleted' },
      },
      session: { unlocked: 'Wary unlocked', unprotected: 'Opened without a passcode' },
      setting: { changed: '%{name}: %{value}' },
      trail: { exported: 'Trail exported', restarted: 'New trail started. An earlier one is missing.' },
    },
    unknownAction: 'Unrecognised entry',
    on: 'On',
    off: 'Off',
  },
  device: {
    title: 'Device Security Audit',
    section: 'This phone',
    hint: 'Passcode, biometrics, system version and jailbreak signs',
    recheck: 'Check again',
    unknown: 'Unknown',
    passed: { title: 'No problems found', message: 'This phone passed all four checks.' },
    incomplete: { title: 'Some checks had no answer', message: 'The others found no problem.' },
    problemCount: { one: '1 thing needs attention', other: '%{count} things need attention' },
    problemAdvice: 'Follow the steps below before you scan patient details.',
    checks: {
      passcode: {
        title: 'Passcode',
        set: { value: 'Set', advice: 'Keep it to yourself, and let the screen lock quickly.' },
        notSet: { value: 'Not set', advice: 'Anyone can open this phone. Set a passcode in its settings.' },
        unknown: { advice: 'Check in your phone’s settings that a passcode is set.' },
      },
      biometrics: {
        title: 'Biometrics',
        enrolled: { value: 'Enrolled', advice: 'Remove any face or fingerprint that isn’t yours.' },
        notEnrolled: {
          value: 'Not enrolled',
          advice:
            'Add your face or fingerprint in your phone’s settings, so nobody sees you type the passcode.',
        },
        unknown: { advice: 'This phone has no sensor, or Wary may not use it. Check your phone’s settings.' },
      },
      osVersion: {
        title: 'System version',
        recent: { value: '%{osName} %{osVersion}', advice: 'A recent version. Keep automatic updates on.' },
        old: {
          value: '%{osName} %{osVersion}',
          advice: 'It may no longer get security fixes. Update to %{osName} %{minVersion} or later.',
        },
        unknown: { advice: 'Look for a system update in your phone’s settings.' },
      },
      jailbreak: {
        title: 'Jailbreak signs',
        notFound: {
          value: 'None found',
          advice: 'A well-hidden jailbreak can go unnoticed. Install apps only from the official store.',
        },
        found: {
          value: 'Found',
          advice: 'Other apps may be able to read Wary’s data. Reinstall the phone’s original system.',
        },
        unknown: { advice: 'If someone else set up this phone, ask whether its system was modified.' },
      },
    },
  },
};
