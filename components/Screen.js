import { StatusBar } from 'expo-status-bar';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Layout } from '../constants/Layout';
import { useTheme } from '../contexts/ThemeContext';
import { getText } from '../locales';
import { closeScreen } from '../utils/navigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

function ScreenBody({ isScrollable, bottomInset = 0, children }) {
  if (!isScrollable) return <View style={[styles.fill, { paddingBottom: bottomInset }]}>{children}</View>;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.content, { paddingBottom: Layout.screenPadding + bottomInset }]}
    >
      {children}
    </ScrollView>
  );
}

/** The frame of a bottom tab: a large title above the content. */
export function TabScreen({ title, isScrollable = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <AppText variant="tabTitle" role="heading" maxFontSizeMultiplier={1.4} style={styles.tabTitle}>
        {title}
      </AppText>
      <ScreenBody isScrollable={isScrollable}>{children}</ScreenBody>
    </View>
  );
}

/** The frame of every screen outside the tabs: Close, a title, the content and an optional fixed footer. */
export function ModalScreen({
  title,
  headerAction,
  footer,
  isScrollable = true,
  onClose = closeScreen,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar, which then has a dark backdrop.
  const isSheet = Platform.OS === 'ios';
  const paddingTop = isSheet ? 0 : insets.top;
  const footerStyle = {
    backgroundColor: colors.card,
    borderTopColor: colors.separator,
    paddingBottom: insets.bottom + 12,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop }]}>
      {isSheet && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton icon="close" label={getText('common.close')} onPress={() => onClose()} />
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4} style={styles.headerTitle}>
          {title}
        </AppText>
        <View style={styles.headerAction}>{headerAction}</View>
      </View>
      <ScreenBody isScrollable={isScrollable} bottomInset={footer ? 0 : insets.bottom}>
        {children}
      </ScreenBody>
      {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: Layout.cardGap, paddingHorizontal: Layout.screenPadding, paddingTop: 4 },
  tabTitle: { paddingHorizontal: Layout.screenPadding, paddingTop: 24, paddingBottom: 8 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingVertical: 8 },
  headerTitle: { flex: 1, textAlign: 'center' },
  headerAction: { minWidth: Layout.touchTarget },
  footer: {
    gap: 8,
    paddingHorizontal: Layout.screenPadding,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
