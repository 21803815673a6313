import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getText } from '../../locales';
import { formatDate } from '../../utils/dates';
import { escapeInvisibleCharacters } from '../../utils/displayText';
import { AppText } from '../AppText';
import { SeparatedRows } from '../Card';
import { ValueRow } from '../Row';

// Whoever makes a self-signed or untrusted certificate also chooses its issuer's name, so that is not shown.
function getIssuerRow({ issuer, valid, reason }) {
  const label = getText('certificate.issuer');
  if (reason === 'self-signed') return { label, value: getText('certificate.selfIssuer') };
  if (reason === 'untrusted') return { label, value: getText('certificate.untrustedIssuer') };
  return {
    label: valid ? label : getText('certificate.statedIssuer'),
    value: escapeInvisibleCharacters(issuer) || getText('certificate.unnamedIssuer'),
  };
}

/** The issuer and dates of a certificate that was read, and who read it. */
export function CertificateDetails({ certificate }) {
  const { colors } = useTheme();
  const { validFrom, validTo, reason } = certificate;

  return (
    <View style={[styles.details, { borderColor: colors.separator }]}>
      <SeparatedRows>
        <ValueRow {...getIssuerRow(certificate)} />
        {reason === 'not-yet-valid' && validFrom && (
          <ValueRow label={getText('certificate.starts')} value={formatDate(validFrom)} />
        )}
        <ValueRow
          label={getText(reason === 'expired' ? 'certificate.expired' : 'certificate.expires')}
          value={formatDate(validTo)}
        />
      </SeparatedRows>
      <AppText variant="hint" tone="secondary">
        {getText('certificate.source')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 4, borderTopWidth: StyleSheet.hairlineWidth },
});
