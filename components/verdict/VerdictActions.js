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

  // Secrets that are not saved are not copied or shared either. The audit entry comes first.
  async function exportPayload(auditAction, writeText) {
    try {
      await auditTrail.recordAction(auditAction, scan.id);
      await writeText(result.storablePayload);
      return true;
    } catch {
      showToast(getText('verdict.actionFailed'));
      return false;
    }
  }

  async function copyPayload() {
    if (await exportPayload('scan.copied', clipboard.writeText)) showToast(getText('verdict.copied'));
  }

  const copyAction = { icon: 'copy-outline', label: getText('verdict.copy'), onPress: copyPayload };
  const shareAction = {
    icon: 'share-outline',
    label: getText('verdict.share'),
    onPress: () =>
      exportPayload('scan.shared', (text) =>
        textSharing.shareText(
          getText('verdict.shareText', {
            verdict: getText(`common.verdicts.${result.verdict}`),
            riskScore: result.riskScore,
          }) + text,
        ),
      ),
  };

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
