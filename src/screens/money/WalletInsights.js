import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { ProgressBar } from '../../components/figures';
import { Card, Column, Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { toIndiaTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { colors, radii } from '../../theme';

const CHART_HEIGHT = 112;
const SERIES = [
  { field: 'receivedAmount', color: colors.accent, label: 'wallet.received' },
  { field: 'paidAmount', color: colors.brand, label: 'wallet.paid' },
];

/** @typedef {import('../../api/generated/client').WalletInsights} WalletInsights */

/** @param {{ ages: WalletInsights['ages'], field: 'receivableAmount' | 'payableAmount' }} props */
export function AgeSection({ title, ages, field }) {
  const { t } = useTranslation();
  const total = ages.reduce((sum, band) => sum + band[field], 0);
  if (total === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {ages.map(({ minDays, maxDays, [field]: amount }) => (
          <Column key={minDays} gap="xs">
            <Row>
              <Text isFlexible>
                {t(maxDays ? 'wallet.ageRange' : 'wallet.ageFrom', { minDays, maxDays })}
              </Text>
              <Text weight="semibold" color={amount > 0 ? 'ink' : 'secondary'}>
                {formatMoney(amount)}
              </Text>
            </Row>
            {amount > 0 && (
              <ProgressBar fraction={amount / total} color={minDays === 0 ? 'accent' : 'error'} />
            )}
          </Column>
        ))}
      </Card>
    </Section>
  );
}

/** @param {{ months: WalletInsights['months'] }} props */
export function MonthlyChart({ months }) {
  const { t } = useTranslation();
  const sumMonths = (field) => months.reduce((sum, month) => sum + month[field], 0);
  const series = SERIES.filter(({ field }) => sumMonths(field) > 0);
  const peak = Math.max(...months.flatMap((month) => series.map(({ field }) => month[field])));
  const describeMonth = (month) =>
    series.map(({ field, label }) => `${t(label)} ${formatMoney(month[field])}`).join(', ');
  return (
    <Section title={t('wallet.lastMonths')}>
      <Card>
        {series.map(({ field, color, label }) => (
          <Row key={field}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text isFlexible>{t(label)}</Text>
            <Text weight="semibold">{formatMoney(sumMonths(field))}</Text>
          </Row>
        ))}
        <Text variant="caption">
          {series.length > 0 ? t('wallet.chartPeak', { amount: peak }) : t('wallet.noPaymentsTitle')}
        </Text>
        <Row align="flex-end">
          {months.map((month) => {
            const name = toIndiaTime(month.month).format('MMM');
            return (
              <Column
                key={month.month}
                accessible
                role="img"
                aria-label={`${name}: ${describeMonth(month)}`}
                gap="xs"
                align="center"
                isFlexible
              >
                <Row gap="xs" align="flex-end">
                  {series.map(({ field, color }) => (
                    <View
                      key={field}
                      style={[
                        styles.bar,
                        { height: (month[field] / peak) * CHART_HEIGHT, backgroundColor: color },
                      ]}
                    />
                  ))}
                </Row>
                <Text variant="caption">{name}</Text>
              </Column>
            );
          })}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 2 },
  bar: { width: 18, minHeight: 2, borderTopLeftRadius: radii.tag, borderTopRightRadius: radii.tag },
});
