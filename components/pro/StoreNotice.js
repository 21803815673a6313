import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { getText } from '../../locales';
import { Banner } from '../Banner';

const APPEARANCE_BY_OUTCOME = new Map([
  ['pending', { tone: 'accent', icon: 'time' }],
  ['failed', { tone: 'dangerous', icon: 'close-circle' }],
  ['unavailable', { tone: 'suspicious', icon: 'cloud-offline' }],
  ['unconfirmed', { tone: 'suspicious', icon: 'alert-circle' }],
  ['nothingToRestore', { tone: 'neutral', icon: 'information-circle' }],
]);

/** Explains the `outcome` of a purchase or restore. A success or a cancellation renders nothing. */
export function StoreNotice({ outcome, style }) {
  const appearance = APPEARANCE_BY_OUTCOME.get(outcome);
  const { title, message } = appearance ? getText(`pro.notices.${outcome}`) : {};

  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  if (!appearance) return null;
  return (
    <View style={style}>
      <Banner {...appearance} title={title} message={message} />
    </View>
  );
}
