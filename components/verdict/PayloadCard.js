import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getPayloadIcon } from '../../constants/Icons';
import { getText } from '../../locales';
import { findDomainRange } from '../../utils/domainRange';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { LinkHeading } from './LinkHeading';
import { PayloadFields } from './PayloadFields';
import { PaymentDetails } from './PaymentDetails';
import { RawText } from './RawText';

/** What the code holds: its type, its readable fields and the raw payload. */
export function PayloadCard({ report, mainLink }) {
  const [areSecretsShown, setAreSecretsShown] = useState(false);
  const { scan, payload, result } = report;
  const typeLabel = [getText(`payloads.kinds.${result.kind}`), result.variant].filter(Boolean).join(' · ');

  const isSecretGone = scan.isRedacted && report.isReopened;
  const fields = result.fields.filter((field) => !(isSecretGone && field.isSecret));
  const hidesRawPayload = isSecretGone || (!areSecretsShown && fields.some((field) => field.isSecret));

  return (
    <Card>
      <Chip
        icon={getPayloadIcon(result.kind, result.payloadType)}
        label={typeLabel}
        style={styles.typeChip}
      />
      {mainLink && <LinkHeading link={mainLink} />}
      {result.payment && <PaymentDetails scanId={scan.id} result={result} />}
      {fields.length > 0 && (
        <PayloadFields
          fields={fields}
          areSecretsShown={areSecretsShown}
          onToggleSecrets={() => setAreSecretsShown(!areSecretsShown)}
        />
      )}
      {!hidesRawPayload && (
        <RawText text={payload} emphasis={mainLink && findDomainRange(payload, mainLink.domain)} />
      )}
      {scan.isRedacted && (
        <AppText variant="hint" tone="secondary">
          {getText(isSecretGone ? 'verdict.secret.wasNotSaved' : 'verdict.secret.notSaved')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  typeChip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
