import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/form/FormBody';
import { IdentifierField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { StatusTag } from '../../components/labels';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { useSaveLegReference } from '../../hooks/trips';
import { formatPlate } from '../../lib/identifiers';
import { formatLane } from '../../lib/labels';
import { deriveLegState, MODE_ICONS } from '../../lib/legs';
import { isActive } from '../../lib/trips';

function ReferenceSheet({ trip, leg, onClose }) {
  const { t } = useTranslation();
  const saveReference = useSaveLegReference(trip.id, leg.seq);
  const form = useApiForm({
    defaultValues: { reference: leg.reference ?? '' },
    onSubmit: ({ reference }) => saveReference.mutateAsync({ reference: omitBlank(reference) }),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={formatLane({ origin: leg.from, destination: leg.to })}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <IdentifierField form={form} name="reference" label={t(`legs.reference.${leg.mode}`)} isOptional />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

function describeCarrier(t, leg, canEdit) {
  if (leg.mode !== 'road') return leg.reference ?? (canEdit ? t('legs.addReference') : t(`mode.${leg.mode}`));
  if (!leg.vehiclePlate) return t(canEdit ? 'trips.action.assignTruck' : 'trips.truckToBeAssigned');
  return [formatPlate(leg.vehiclePlate), leg.driverName].filter(Boolean).join(' · ');
}

/**
 * Each leg's progress, unless the trip is one road leg. The provider opens a leg to set its truck or reference.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function TripLegs({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [editedLeg, setEditedLeg] = useState(null);
  if (trip.legs.length === 1 && trip.mode === 'road') return null;

  function renderLeg(leg) {
    const isRoad = leg.mode === 'road';
    const canEdit = trip.viewer.isProvider && isActive(trip) && !(isRoad && leg.completedAt);
    const editLeg = () =>
      isRoad
        ? navigation.navigate('AssignTruck', { tripId: trip.id, legSeq: String(leg.seq) })
        : setEditedLeg(leg);
    return (
      <ListRow
        key={leg.seq}
        icon={MODE_ICONS[leg.mode]}
        title={formatLane({ origin: leg.from, destination: leg.to })}
        subtitle={describeCarrier(t, leg, canEdit)}
        trailing={<StatusTag type="leg" status={deriveLegState(trip, leg)} />}
        onPress={canEdit ? editLeg : undefined}
      />
    );
  }

  return (
    <Section title={t('legs.title')}>
      <RowGroup>{trip.legs.map(renderLeg)}</RowGroup>
      {editedLeg && <ReferenceSheet trip={trip} leg={editedLeg} onClose={() => setEditedLeg(null)} />}
    </Section>
  );
}
