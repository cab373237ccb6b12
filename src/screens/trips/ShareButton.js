import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { CardRow } from '../../components/rows';
import { QueryView, Skeleton } from '../../components/states';
import { useRevokeShareLink, useShareLink, useShareTrip } from '../../hooks/tracking';
import { formatLane } from '../../lib/labels';
import { isParty } from '../../lib/trips';

function ShareSheet({ trip, onClose }) {
  const { t } = useTranslation();
  const query = useShareLink(trip.id);
  const shareTrip = useShareTrip(trip.id);
  const revokeLink = useRevokeShareLink(trip.id);
  const buildMessage = (url) => t('share.message', { lane: formatLane(trip), url });
  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <Text color="secondary">{t('share.explanation')}</Text>
      <QueryView query={query} isInline skeleton={<Skeleton cardCount={1} />}>
        {({ link }) => (
          <>
            {link && (
              <CardRow
                icon="link-outline"
                tone="success"
                title={t('share.activeUntil', { expiry: link.expiresAt })}
                subtitle={link.url}
              />
            )}
            <Button
              icon="share-social-outline"
              label={t('share.send')}
              isPending={shareTrip.isPending}
              onPress={() => runMutation(shareTrip, { input: buildMessage })}
            />
            {link && (
              <Button
                variant="danger"
                label={t('share.stop')}
                isPending={revokeLink.isPending}
                onPress={() => runMutation(revokeLink, { successMessage: t('share.stopped') })}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function ShareButton({ trip }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (trip.status === 'cancelled' || !isParty(trip)) return null;
  return (
    <>
      <IconButton icon="share-social-outline" label={t('share.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet trip={trip} onClose={() => setIsOpen(false)} />}
    </>
  );
}
