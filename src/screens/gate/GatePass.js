import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { HeadlineCard } from '../../components/figures';
import { ContainerLabel, PlateLabel } from '../../components/labels';
import { Column } from '../../components/layout';
import { RowGroup, ValueRow } from '../../components/rows';
import { formatDayAndTime } from '../../lib/dates';
import { describePurpose, formatArrivalWindow } from '../../lib/gate';
import { getCityName } from '../../lib/labels';
import { AppointmentTag } from './AppointmentCard';

/**
 * What the driver shows at the gate. It needs nothing beyond the appointment, so it opens offline.
 * @param {{ appointment: import('../../api/generated/client').Appointment }} props
 */
export function GatePass({ appointment }) {
  const { t } = useTranslation();
  const isAwaited = ['booked', 'arrived'].includes(appointment.status) && appointment.orgId;
  return (
    <Column gap="sm">
      <HeadlineCard
        label={`${appointment.yardName}, ${getCityName(appointment.yardCity)}`}
        value={appointment.reference}
        tag={<AppointmentTag appointment={appointment} />}
      >
        <Text variant="heading" color="inverse">
          {formatDayAndTime(appointment.slotStart)}
        </Text>
        {isAwaited ? (
          <Text variant="caption" color="inverseSecondary">
            {t('appointment.window', formatArrivalWindow(appointment))}
          </Text>
        ) : null}
      </HeadlineCard>
      <RowGroup>
        <ValueRow label={t('fleet.vehicle')} note={appointment.orgName ?? t('gate.walkIn')}>
          <Column>
            <PlateLabel plate={appointment.plate} />
          </Column>
        </ValueRow>
        <ValueRow label={t('container.title')} note={describePurpose(appointment)}>
          <Column>
            {appointment.containerNo && <ContainerLabel number={appointment.containerNo} variant="body" />}
          </Column>
        </ValueRow>
        <ValueRow label={t('fleet.driver')} value={appointment.driverName} />
      </RowGroup>
    </Column>
  );
}
