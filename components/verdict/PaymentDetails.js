import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { getText } from '../../locales';
import { getCountry } from '../../utils/countries';
import { formatDayAndMonth } from '../../utils/dates';
import { escapeInvisibleCharacters } from '../../utils/displayText';
import { formatMoney } from '../../utils/money';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SeparatedRows } from '../Card';
import { ValueRow } from '../Row';

function getPaymentRows({ payment, payee }) {
  const country = getCountry(payment.country);
  const place = [country?.flag, payment.city ?? country?.name].filter(Boolean).join(' ');
  const changedFrom = payee?.changedFrom;
  const rows = [
    { label: getText('verdict.payment.place'), value: place },
    {
      label: getText(changedFrom ? 'verdict.payment.accountNow' : 'verdict.payment.account'),
      value: payment.account,
      isMonospace: true,
    },
    changedFrom && {
      label: getText('verdict.payment.accountBefore', { date: formatDayAndMonth(changedFrom.seenAt) }),
      value: changedFrom.accountIds[0],
      isMonospace: true,
    },
  ];
  return rows.filter((row) => row?.value);
}

export function PaymentDetails({ scanId, result }) {
  const { verdictReports } = useServices();
  const confirmPayee = useSaveAction(() => verdictReports.confirmPayee(scanId));
  const { payee, amount, currency } = result.payment;

  return (
    <>
      <View>
        <AppText variant="hint" tone="secondary">
          {getText(payee ? 'verdict.payment.names' : 'verdict.payment.noPayee')}
        </AppText>
        {Boolean(payee) && <AppText variant="title">{escapeInvisibleCharacters(payee)}</AppText>}
        {amount ? (
          <AppText variant="display">{escapeInvisibleCharacters(formatMoney(amount, currency))}</AppText>
        ) : (
          <AppText tone="secondary">
            {[getText('verdict.payment.noAmount'), currency].filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
      <SeparatedRows>
        {getPaymentRows(result).map((row) => (
          <ValueRow key={row.label} {...row} value={escapeInvisibleCharacters(row.value)} />
        ))}
      </SeparatedRows>
      {result.payee?.changedFrom && (
        <Button
          variant="secondary"
          label={getText('verdict.payment.confirmPayee')}
          onPress={() => confirmPayee()}
        />
      )}
    </>
  );
}
