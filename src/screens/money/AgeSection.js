import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { ProgressBar } from '../../components/figures';
import { Card, Column, Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { formatMoney } from '../../lib/money';

/** @param {{ ages: import('../../api/generated/client').WalletInsights['ages'], field: 'receivableAmount' | 'payableAmount' }} props */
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
