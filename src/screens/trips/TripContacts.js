import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { getCityName } from '../../lib/labels';
import { callNumber } from '../../lib/links';
import { describeCargo } from '../../lib/trips';

function ContactRow({ phone, name, ...row }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      trailing={
        phone ? (
          <IconButton
            icon="call-outline"
            label={t('common.call', { name })}
            onPress={() => callNumber(phone)}
          />
        ) : undefined
      }
    />
  );
}

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function TripContacts({ trip }) {
  const { t } = useTranslation();
  const otherSides = ['shipper', 'provider'].filter(
    (side) => !trip.viewer[side === 'shipper' ? 'isShipper' : 'isProvider'],
  );
  const stops = [
    ['pickup', trip.origin],
    ['delivery', trip.destination],
  ];
  return (
    <Section title={t('trips.details')}>
      <RowGroup>
        {otherSides.map((side) => (
          <ContactRow
            key={side}
            icon="business-outline"
            title={trip[side].name}
            subtitle={t(`trips.${side}`)}
            name={trip[side].name}
            phone={trip[`${side}Phone`]}
          />
        ))}
        {stops.map(([stop, city]) => (
          <ContactRow
            key={stop}
            icon={stop === 'pickup' ? 'radio-button-off-outline' : 'flag-outline'}
            title={`${t(`stops.${stop}`)} · ${getCityName(city)}`}
            subtitle={[trip[stop].address, trip[stop].contactName].filter(Boolean).join('\n')}
            name={trip[stop].contactName ?? t(`stops.${stop}`)}
            phone={trip[stop].contactPhone}
          />
        ))}
        <ListRow
          icon="cube-outline"
          title={trip.cargoType}
          subtitle={[describeCargo(trip), trip.shippingLine].filter(Boolean).join(' · ')}
        />
      </RowGroup>
    </Section>
  );
}
