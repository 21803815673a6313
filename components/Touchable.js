import { Pressable, StyleSheet } from 'react-native';

import { Layout } from '../constants/Layout';

/** A Pressable with a role, the minimum touch target and pressed feedback. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: Layout.touchTarget, minHeight: Layout.touchTarget, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
