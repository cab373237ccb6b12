import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../lib/dates';
import { formatDistance, formatEquipment } from '../lib/labels';
import { countRemaining, isListed } from '../lib/loads';
import { formatMoney } from '../lib/money';
import { spacing } from '../theme';
import { Button } from './Button';
import { Lane } from './Lane';
import { OrgLabel } from './OrgLabel';
import { Text } from './Text';
import { Facts } from './labels';
import { Card, Column, Divider, Row, Tappable } from './layout';

/** @typedef {import('../api/generated/client').LoadSummary} LoadSummary */

/**
 * The lane, price and facts of a load. `caption` replaces "per container", and `factForDate` the pickup date.
 * @param {{ load: LoadSummary }} props
 */
export function LoadOverview({ load, caption, factForDate }) {
  const { t } = useTranslation();
  const facts = [
    formatEquipment(load, isListed(load) ? countRemaining(load) : load.count),
    t('units.tonnes', { weight: load.weightT }),
    formatDistance(load.distanceKm),
    factForDate ?? formatDay(load.pickupDate),
    load.mode !== 'road' && t(`mode.${load.mode}`),
  ];
  return (
    <>
      <Row align="flex-start">
        <Lane origin={load.origin} destination={load.destination} />
        <Column align="flex-end" gap="xs">
          <Text variant="figure">{formatMoney(load.targetPrice)}</Text>
          {caption ?? <Text variant="caption">{t('loads.perContainer')}</Text>}
        </Column>
      </Row>
      <Facts items={facts} />
    </>
  );
}

/**
 * Opens the load. Its last line is `footer`, the poster by default, with `trailing` at the right.
 * `action` holds the props of a `Button` under it, and `children` go above it.
 * @param {{ load: LoadSummary }} props
 */
export function LoadCard({ load, footer, trailing, action, children }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Tappable
        onPress={() => navigation.navigate('Load', { loadId: load.id })}
        hitSlop={spacing.md}
        style={{ gap: spacing.md }}
      >
        <LoadOverview load={load} />
        {children}
        <Divider />
        <Row justify="space-between">
          {footer ?? <OrgLabel org={load.poster} />}
          {trailing}
        </Row>
      </Tappable>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
