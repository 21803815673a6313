import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { getText } from '../../locales';
import { escapeInvisibleCharacters } from '../../utils/displayText';
import { OpenSafeBrowserButton } from '../browser/OpenSafeBrowserButton';
import { Button } from '../Button';
import { ConfirmDialog } from '../Dialog';
import { IconButton } from '../IconButton';
import { showToast } from '../Toast';

/** Opens at once when Safe, and after a confirmation when Suspicious. A Dangerous result has no `openTarget`. */
function OpenExternallyButton({ result, variant }) {
  const { externalApps } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { url, app } = result.openTarget;

  function openTarget() {
    setIsConfirming(false);
    externalApps.openUrl(url).catch(() => showToast(getText('verdict.openFailed')));
  }

  const target =
    app === 'browser' ? result.links[0].domain : result.title || getText(`payloads.kinds.${result.kind}`);
  return (
    <>
      <Button
        variant={variant}
        label={getText(`verdict.openIn.${app}`)}
        onPress={result.verdict === 'safe' ? openTarget : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={getText('verdict.confirmOpen.title', { target: escapeInvisibleCharacters(target) })}
          message={getText('verdict.confirmOpen.message')}
          confirmLabel={getText('verdict.confirmOpen.action')}
          isDestructive
          onConfirm={openTarget}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function VerdictActions({ report, hasBrowsableLink }) {
  const { auditTrail, clipboard, textSharing } = useServices();
  const { scan, result } = report;
  const isSafe = result.verdict === 'safe';

  const wifiPassword =
    result.kind === 'wifi' && result.fields.find((field) => field.name === 'password')?.value;

  /** The audit entry comes first, so that no text leaves the app unrecorded. */
  function runAuditedAction(auditAction, action) {
    return auditTrail
      .recordAction(auditAction, scan.id)
      .then(action)
      .catch(() => showToast(getText('verdict.actionFailed')));
  }

  function copyText(text) {
    return runAuditedAction('scan.copied', async () => {
      await clipboard.writeText(text);
      showToast(getText('verdict.copied'));
    });
  }

  function shareVerdict() {
    const verdict = getText(`common.verdicts.${result.verdict}`);
    const text = getText('verdict.shareText', {
      verdict,
      riskScore: result.riskScore,
      payload: result.storablePayload,
    });
    return runAuditedAction('scan.shared', () => textSharing.shareText(text));
  }

  // Secrets that are not saved are not copied or shared either.
  const copyAction = {
    icon: 'copy-outline',
    label: getText('verdict.copy'),
    onPress: () => copyText(result.storablePayload),
  };
  const shareAction = { icon: 'share-outline', label: getText('verdict.share'), onPress: shareVerdict };

  return (
    <>
      {hasBrowsableLink && (
        <View style={styles.row}>
          <OpenSafeBrowserButton
            scanId={scan.id}
            verdict={result.verdict}
            domain={result.links[0].domain}
            style={styles.wide}
          />
          <IconButton isFilled {...copyAction} />
          <IconButton isFilled {...shareAction} />
        </View>
      )}
      {result.openTarget && (
        <OpenExternallyButton
          result={result}
          variant={isSafe && !hasBrowsableLink ? 'primary' : 'secondary'}
        />
      )}
      {Boolean(wifiPassword) && (
        <Button label={getText('verdict.copyPassword')} onPress={() => copyText(wifiPassword)} />
      )}
      {!hasBrowsableLink && (
        <View style={styles.row}>
          <Button variant="secondary" style={styles.wide} {...copyAction} />
          <Button variant="secondary" style={styles.wide} {...shareAction} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  wide: { flex: 1 },
});
