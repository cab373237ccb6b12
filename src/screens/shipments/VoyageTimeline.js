import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/Button';
import { Timeline } from '../../components/Timeline';
import { Card, Row } from '../../components/layout';
import { buildTimeline } from '../../lib/shipments';

const RECENT_EVENT_COUNT = 3;

/**
 * The latest events and those expected. Earlier ones open on request, so that the present is in view.
 * @param {{ tracking: import('../../api/generated/client').Tracking }} props
 */
export function VoyageTimeline({ tracking }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = buildTimeline(tracking);
  if (entries.length === 0) return null;
  const earlierCount = entries.filter(({ state }) => state === 'done').length - RECENT_EVENT_COUNT;
  // The link takes the room of one event, so it hides at least two.
  const hiddenCount = isExpanded || earlierCount < 2 ? 0 : earlierCount;
  return (
    <Card>
      {hiddenCount > 0 && (
        <Row>
          <LinkButton label={t('track.showEarlier', { hiddenCount })} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
      <Timeline entries={entries.slice(hiddenCount)} />
    </Card>
  );
}
