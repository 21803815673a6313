import { getText } from '../../locales';
import { Banner } from '../Banner';

/** `verification` is the result of `auditTrail.verifyTrail`. */
export function VerificationResult({ verification }) {
  const { entryCount, firstBreak, isEarlierTrailMissing } = verification;
  return (
    <>
      {firstBreak ? (
        <Banner
          tone="dangerous"
          icon="close-circle"
          title={getText('clinical.trail.broken', firstBreak)}
          message={`${getText(`clinical.trail.breakReasons.${firstBreak.reason}`)} ${getText('clinical.trail.breakAdvice')}`}
        />
      ) : (
        <Banner
          tone="safe"
          icon="shield-checkmark"
          title={getText('clinical.trail.intact')}
          message={getText('clinical.trail.intactMessage', { count: entryCount })}
        />
      )}
      {isEarlierTrailMissing && (
        <Banner tone="suspicious" icon="warning" {...getText('clinical.trail.earlierMissing')} />
      )}
    </>
  );
}
