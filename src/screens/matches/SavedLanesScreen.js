import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { CardRow } from '../../components/rows';
import { useRemoveSavedLane, useSavedLanes, useSaveLane } from '../../hooks/matches';
import { formatLane } from '../../lib/labels';
import { LaneSheet } from './LaneSheet';

export function SavedLanesScreen() {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const saveLane = useSaveLane();
  const removeLane = useRemoveSavedLane();
  const renderLane = ({ id, origin, destination }) => (
    <CardRow
      icon="notifications-outline"
      title={formatLane({ origin, destination: destination ?? { name: t('market.anywhere') } })}
      subtitle={t('savedLanes.note')}
      trailing={
        <IconButton
          icon="trash-outline"
          isPlain
          label={t('common.remove')}
          onPress={() => runMutation(removeLane, { input: id })}
        />
      }
    />
  );
  return (
    <Screen title={t('savedLanes.title')}>
      <PagedList
        query={useSavedLanes()}
        renderItem={renderLane}
        empty={{
          icon: 'notifications-outline',
          title: t('savedLanes.emptyTitle'),
          message: t('savedLanes.emptyMessage'),
        }}
      />
      <Footer>
        <Button icon="add" label={t('savedLanes.add')} onPress={() => setIsAdding(true)} />
      </Footer>
      {isAdding && (
        <LaneSheet
          allowsAnywhere
          onClose={() => setIsAdding(false)}
          onSubmit={({ origin, destination }) =>
            saveLane.mutateAsync({ originCityId: origin.id, destinationCityId: destination?.id })
          }
        />
      )}
    </Screen>
  );
}
