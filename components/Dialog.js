import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useTheme } from '../contexts/ThemeContext';
import { getText } from '../locales';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

function DialogWindow({ title, onCancel, children }) {
  // On iOS a Modal is a view controller, and UIKit drops a navigation that starts while it is dismissed.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      {children}
    </Modal>
  );
}

/** Visible while mounted. */
function Dialog({ title, message, cancelLabel = getText('common.cancel'), onCancel, children }) {
  const { colors } = useTheme();
  return (
    <DialogWindow title={title} onCancel={onCancel}>
      <ScrollView style={{ backgroundColor: colors.backdrop }} contentContainerStyle={styles.backdrop}>
        <Card style={styles.dialog}>
          <AppText variant="title" role="heading" aria-level={2}>
            {title}
          </AppText>
          {message && <AppText tone="secondary">{message}</AppText>}
          <View style={styles.actions}>
            {children}
            <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
          </View>
        </Card>
      </ScrollView>
    </DialogWindow>
  );
}

export function ConfirmDialog({ confirmLabel, isDestructive = false, onConfirm, ...dialogProps }) {
  return (
    <Dialog {...dialogProps}>
      <Button variant={isDestructive ? 'destructive' : 'primary'} label={confirmLabel} onPress={onConfirm} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
  dialog: { width: '100%', maxWidth: 380, paddingTop: 20 },
  actions: { gap: 8, marginTop: 8 },
});
