import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { IconButton } from '../IconButton';
import { SwitchRow } from '../Row';

function getJavaScriptState({ isDangerous, isPasswordBlocked, isJavaScriptOn }) {
  if (isDangerous) return 'dangerous';
  if (isPasswordBlocked) return 'password';
  return isJavaScriptOn ? 'on' : 'off';
}

export function BrowserToolbar({ session, visit }) {
  const javaScriptState = getJavaScriptState(visit);
  return (
    <View style={styles.toolbar}>
      <IconButton
        isFilled
        icon="chevron-back"
        label={getText('browser.previousPage')}
        disabled={!visit.canGoBack}
        onPress={session.goBack}
      />
      <View style={styles.toggle}>
        <SwitchRow
          label={getText('browser.javaScript.label')}
          hint={getText(`browser.javaScript.${javaScriptState}`)}
          value={javaScriptState === 'on'}
          disabled={!visit.page || visit.isDangerous || visit.isPasswordBlocked}
          onValueChange={session.setJavaScript}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row brings its own vertical padding.
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: -8 },
  toggle: { flex: 1 },
});
