import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { escapeInvisibleCharacters } from '../../utils/displayText';
import { SeparatedRows } from '../Card';
import { Icon } from '../Icon';
import { ValueRow } from '../Row';
import { Touchable } from '../Touchable';

function FieldRow({ field, areSecretsShown, onToggleSecrets }) {
  const name = getText(`payloads.fields.${field.name}`);
  const value = field.valueKey
    ? getText(`payloads.values.${field.valueKey}`)
    : escapeInvisibleCharacters(field.value);
  if (!field.isSecret) return <ValueRow label={name} value={value} isMonospace={field.isMonospace} />;

  return (
    <Touchable
      aria-label={
        areSecretsShown
          ? `${value}. ${getText('verdict.secret.hide', { name })}`
          : getText('verdict.secret.show', { name })
      }
      style={styles.secretRow}
      onPress={onToggleSecrets}
    >
      <View style={styles.secretValue}>
        <ValueRow
          label={name}
          value={areSecretsShown ? value : getText('verdict.secret.hidden')}
          isMonospace
        />
      </View>
      <Icon name={areSecretsShown ? 'eye-off-outline' : 'eye-outline'} size={20} tone="accent" />
    </Touchable>
  );
}

export function PayloadFields({ fields, ...rowProps }) {
  return (
    <SeparatedRows>
      {fields.map((field, index) => (
        <FieldRow key={index} field={field} {...rowProps} />
      ))}
    </SeparatedRows>
  );
}

const styles = StyleSheet.create({
  secretRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  secretValue: { flex: 1 },
});
