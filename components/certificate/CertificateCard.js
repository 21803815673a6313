import { ActivityIndicator, StyleSheet, Text } from 'react-native';

import { getText } from '../../locales';
import { getCountry } from '../../utils/countries';
import { escapeInvisibleCharacters, truncateStart } from '../../utils/displayText';
import { AppText, useToneColor } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconTile } from '../IconTile';
import { CertificateDetails } from './CertificateDetails';
import { CertificateHeadline } from './CertificateHeadline';

const MAX_HOST_LENGTH = 60;

function CheckingState() {
  const color = useToneColor('secondary');
  return (
    <CertificateHeadline
      leading={<ActivityIndicator color={color} aria-hidden />}
      {...getText('certificate.checking')}
    />
  );
}

function CountryFlag({ flag }) {
  // The colour shows only where a phone has no flag glyph and draws the two letters.
  const color = useToneColor();
  return (
    <Text style={[styles.flag, { color }]} allowFontScaling={false} aria-hidden>
      {flag}
    </Text>
  );
}

function ValidState({ certificate, isVerdictSafe }) {
  const tone = isVerdictSafe ? 'safe' : 'neutral';
  const country = getCountry(certificate.country);
  const { title, message } = certificate.org
    ? { title: escapeInvisibleCharacters(certificate.org) }
    : getText('certificate.noOrganization');

  return (
    <>
      <CertificateHeadline
        leading={
          country ? <CountryFlag flag={country.flag} /> : <IconTile name="globe-outline" tone="neutral" />
        }
        title={title}
        message={country?.name ?? message}
        chip={<Chip label={getText('certificate.chips.valid')} icon="lock-closed" tone={tone} />}
      />
      {!isVerdictSafe && <AppText>{getText('certificate.validCaveat')}</AppText>}
      <CertificateDetails certificate={certificate} />
    </>
  );
}

function InvalidState({ certificate }) {
  const { title, message } = getText(`certificate.invalid.${certificate.reason}`);
  return (
    <>
      <CertificateHeadline
        leading={<IconTile name="lock-open-outline" tone="neutral" />}
        title={title}
        chip={<Chip label={getText('certificate.chips.invalid')} icon="close-circle" />}
      />
      <AppText>{message}</AppText>
      <CertificateDetails certificate={certificate} />
    </>
  );
}

function NotVerifiedState({ icon, title, message }) {
  return (
    <>
      <CertificateHeadline
        leading={<IconTile name={icon} tone="neutral" />}
        title={title}
        chip={<Chip label={getText('certificate.chips.notVerified')} icon="help-circle" tone="neutral" />}
      />
      <AppText>{message}</AppText>
    </>
  );
}

function CertificateState({ link, certificate, isChecking, isVerdictSafe, onRecheck }) {
  if (!link.certificateHost) {
    return <NotVerifiedState icon="eye-off-outline" {...getText(`certificate.unsent.${link.skipReason}`)} />;
  }
  if (certificate?.valid) return <ValidState certificate={certificate} isVerdictSafe={isVerdictSafe} />;
  if (certificate) return <InvalidState certificate={certificate} />;
  if (isChecking) return <CheckingState />;

  return (
    <>
      <NotVerifiedState icon="cloud-offline-outline" {...getText('certificate.unread')} />
      <Button label={getText('certificate.recheck')} icon="refresh" variant="secondary" onPress={onRecheck} />
    </>
  );
}

/** The card has colour only when `isVerdictSafe`, because a phishing site can hold a valid certificate too. */
export function CertificateCard({ link, showsHost, ...stateProps }) {
  return (
    <Card testID="certificate-card" title={getText('certificate.title')}>
      {showsHost && <AppText variant="code">{truncateStart(link.host, MAX_HOST_LENGTH)}</AppText>}
      <CertificateState link={link} {...stateProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  flag: { fontSize: 30, lineHeight: 40 },
});
