import { useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

import { Fonts } from '../../constants/Fonts';
import { Layout } from '../../constants/Layout';
import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ScanPanel } from './ScanPanel';

/** The screen owns `text`, so that closing the panel keeps what was typed. */
export function PastePanel({ text, onChangeText, submitCode, onClose }) {
  const { colors } = useTheme();
  const [errorMessage, setErrorMessage] = useState(null);

  async function checkText() {
    Keyboard.dismiss();
    const outcome = await submitCode({ payload: text.trim() });
    setErrorMessage(outcome.errorMessage);
    if (!outcome.isChecked) return;
    onChangeText('');
    onClose();
  }

  return (
    <ScanPanel title={getText('scan.paste.title')} onClose={onClose}>
      <AppText variant="hintStrong" tone="secondary">
        {getText('scan.paste.label')}
      </AppText>
      <TextInput
        aria-label={getText('scan.paste.label')}
        value={text}
        onChangeText={onChangeText}
        placeholder={getText('scan.paste.placeholder')}
        placeholderTextColor={colors.tones.neutral.text}
        autoFocus
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        textAlignVertical="top"
        style={[styles.input, { backgroundColor: colors.field, color: colors.text }]}
      />
      {errorMessage && (
        <AppText variant="hint" tone="dangerous" role="alert">
          {errorMessage}
        </AppText>
      )}
      <Button label={getText('scan.paste.submit')} onPress={checkText} />
    </ScanPanel>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 92,
    padding: 12,
    borderRadius: Layout.controlRadius,
    fontFamily: Fonts.monospace,
    fontSize: 15,
  },
});
