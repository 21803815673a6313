import { createPhiMasker, maskPhi } from '@wary/core/phi';

/** Returns `report` with PHI hidden in every string that derives from the payload. */
export function maskReport(report) {
  const maskText = createPhiMasker(report.payload);
  const maskValues = (record) =>
    Object.fromEntries(
      Object.entries(record).map(([key, value]) => [
        key,
        typeof value === 'string' ? maskText(value) : value,
      ]),
    );
  const maskParams = (message) => ({ ...message, params: maskValues(message.params) });
  const maskAccounts = (payee) => payee && { ...payee, accountIds: payee.accountIds.map(maskText) };

  function maskLink({ href, host, domain, disguise, ...link }) {
    const masked = maskValues({ href, host, domain });
    return { ...link, ...masked, disguise: masked.host === host ? disguise : null };
  }

  const { result } = report;
  return {
    ...report,
    isMasked: true,
    payload: maskPhi(report.payload),
    result: {
      ...result,
      title: maskText(result.title),
      storablePayload: maskPhi(result.storablePayload),
      summary: maskParams(result.summary),
      checks: result.checks.map(maskParams),
      links: result.links.map(maskLink),
      fields: result.fields.map((field) =>
        field.valueKey ? field : { ...field, value: maskText(field.value) },
      ),
      payment: result.payment && maskValues(result.payment),
      payee: result.payee && {
        ...maskAccounts(result.payee),
        changedFrom: maskAccounts(result.payee.changedFrom),
      },
    },
  };
}
