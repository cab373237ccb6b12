import { useTranslation } from 'react-i18next';
import { Timeline } from '../../components/Timeline';
import { Card } from '../../components/layout';
import { Section } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { useContainerEvents } from '../../hooks/yards';
import { formatMoment } from '../../lib/dates';
import { formatPlate } from '../../lib/identifiers';
import { formatSlot } from '../../lib/yard';

/** @param {import('../../api/generated/client').ContainerEvent} event */
function describeEvent(t, { kind, slot, note }) {
  if (slot) return formatSlot(slot);
  if (kind === 'examination_changed') return t(`examination.${note}`);
  return note && kind.startsWith('gate_') ? formatPlate(note) : note;
}

/** @param {{ container: import('../../api/generated/client').Container }} props */
export function ContainerHistory({ container }) {
  const { t } = useTranslation();
  function renderEvents({ items }) {
    // An imported visit has no events for its gate-in and gate-out.
    const buildImported = (kind, occurredAt) =>
      occurredAt && !items.some((event) => event.kind === kind)
        ? [{ id: kind, kind, occurredAt, actorName: t('history.imported') }]
        : [];
    const events = [
      ...buildImported('gate_out', container.gateOutAt),
      ...items,
      ...buildImported('gate_in', container.gateInAt),
    ];
    const entries = events.map((event) => ({
      id: event.id,
      state: event.kind === 'hold_set' ? 'warning' : 'done',
      title: t(`history.${event.kind}`),
      note: [
        describeEvent(t, event),
        [formatMoment(event.occurredAt), event.actorName].filter(Boolean).join(' · '),
      ]
        .filter(Boolean)
        .join('\n'),
    }));
    return (
      <Card>
        <Timeline entries={entries} />
      </Card>
    );
  }
  return (
    <Section title={t('history.title')}>
      <QueryView query={useContainerEvents(container.id)} isInline skeleton={<Skeleton cardCount={1} />}>
        {renderEvents}
      </QueryView>
    </Section>
  );
}
