import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { WithYard } from '../../components/WithYard';
import { SearchInput } from '../../components/form/Input';
import { useDebouncedValue } from '../../hooks/time';
import { useContainers, useYards } from '../../hooks/yards';
import { canPlanYard } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';
import { ContainerCard } from './ContainerCard';
import { ExportButton } from './ExportButton';
import { formatAgeingBand } from './insights/labels';

/** A search also finds containers that have left, to answer "when did it go?". */
const SEARCH_HISTORY_DAYS = 90;

function describeFilter(t, filter) {
  if (filter.isPlaced) return t('container.needsSlot');
  if (filter.isHeld) return t('container.onHold');
  if (filter.examination) return t(`examination.${filter.examination}`);
  if (filter.minDays) return formatAgeingBand(filter);
  return filter.customer ?? filter.shippingLine ?? filter.cargoType;
}

function ContainerList({ yardId, filter, addAction }) {
  const { t } = useTranslation();
  const state = filter.search ? 'noMatch' : 'none';
  return (
    <PagedList
      query={useContainers(yardId, filter)}
      renderItem={(container) => <ContainerCard container={container} />}
      empty={{
        icon: 'cube-outline',
        title: t(`container.${state}Title`),
        message: t(`container.${state}Message`),
        action: addAction,
      }}
    />
  );
}

/** The route's params are the filters of the server's container list. */
export function ContainersScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const isPlanner = canPlanYard(useUser());
  const { current } = useYards();
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const subtitle = describeFilter(t, params);
  const addAction = { label: t('container.add'), onPress: () => navigation.navigate('ContainerForm') };
  const filter = {
    ...params,
    ...(search && { search, leftWithinDays: subtitle ? undefined : SEARCH_HISTORY_DAYS }),
  };
  return (
    <Screen
      title={t('container.list')}
      subtitle={subtitle}
      actions={current && isPlanner && <ExportButton yardId={current.id} filter={filter} />}
    >
      <Toolbar>
        <SearchInput
          label={t('container.searchHint')}
          autoCapitalize="characters"
          value={text}
          onChangeText={setText}
        />
      </Toolbar>
      <WithYard>
        {(yard) => (
          <ContainerList yardId={yard.id} filter={filter} addAction={isPlanner && !subtitle && addAction} />
        )}
      </WithYard>
    </Screen>
  );
}
