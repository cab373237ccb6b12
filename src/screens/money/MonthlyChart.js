import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Card, Divider, Row, Tappable } from '../../components/layout';
import { Section } from '../../components/rows';
import { EmptyState } from '../../components/states';
import { toIndiaTime } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import { colors, radii, spacing } from '../../theme';

const CHART_HEIGHT = 112;
const SERIES = [
  { field: 'receivedAmount', color: colors.accent, label: 'wallet.received' },
  { field: 'paidAmount', color: colors.brand, label: 'wallet.paid' },
];

function SeriesAmounts({ title, series, getAmount }) {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{title}</Text>
      {series.map(({ field, color, label }) => (
        <Row key={field}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text isFlexible>{t(label)}</Text>
          <Text weight="semibold">{formatMoney(getAmount(field))}</Text>
        </Row>
      ))}
    </>
  );
}

function MonthBars({ month, series, peak, isSelected, onPress }) {
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.month, isSelected && styles.selected]}
    >
      <Row gap="xs" align="flex-end">
        {series.map(({ field, color }) => (
          <View
            key={field}
            style={[styles.bar, { height: (month[field] / peak) * CHART_HEIGHT, backgroundColor: color }]}
          />
        ))}
      </Row>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'ink' : 'secondary'}
      >
        {toIndiaTime(month.month).format('MMM')}
      </Text>
    </Tappable>
  );
}

/**
 * Payments by month. A tap on a month shows its amounts.
 * @param {{ months: import('../../api/generated/client').WalletInsights['months'] }} props
 */
export function MonthlyChart({ months }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selected = months[selectedIndex];
  const sumMonths = (field) => months.reduce((sum, month) => sum + month[field], 0);
  const series = SERIES.filter(({ field }) => sumMonths(field) > 0);
  if (series.length === 0)
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t('wallet.noReportTitle')}
        message={t('wallet.noReportMessage')}
      />
    );
  const peak = Math.max(...months.flatMap((month) => series.map(({ field }) => month[field])));
  return (
    <Section title={t('wallet.lastMonths')}>
      <Card gap="sm">
        <SeriesAmounts
          title={toIndiaTime(selected.month).format('MMMM YYYY')}
          series={series}
          getAmount={(field) => selected[field]}
        />
        <View role="radiogroup" aria-label={t('wallet.lastMonths')} style={styles.months}>
          {months.map((month, index) => (
            <MonthBars
              key={month.month}
              month={month}
              series={series}
              peak={peak}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <Divider />
        <SeriesAmounts title={t('invoice.total')} series={series} getAmount={sumMonths} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 2 },
  months: { flexDirection: 'row' },
  month: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.inset },
  bar: { width: 18, minHeight: 2, borderTopLeftRadius: radii.tag, borderTopRightRadius: radii.tag },
});
