import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { TabScreen, Toolbar } from '../../components/Screen';
import { WithYard } from '../../components/WithYard';
import { Segments } from '../../components/choices';
import { SearchInput } from '../../components/form/Input';
import { Column } from '../../components/layout';
import { useGateList } from '../../hooks/gate';
import { useDebouncedValue } from '../../hooks/time';
import { useYards } from '../../hooks/yards';
import { useUser } from '../../session/sessionStore';
import { AppointmentCard } from './AppointmentCard';
import { PlateScanner } from './PlateScanner';
import { openNextStep } from './openNextStep';

function GateList({ yardId, searchRef, navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('expected');
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  const state = search ? 'noMatch' : view;
  return (
    <>
      <Toolbar>
        <SearchInput
          ref={searchRef}
          label={t('gate.search')}
          autoCapitalize="characters"
          value={text}
          onChangeText={setText}
        />
        {!search && (
          <Segments
            options={['expected', 'inside'].map((value) => ({ value, label: t(`gate.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
      </Toolbar>
      <PagedList
        query={useGateList(yardId, search ? { search } : { isInside: view === 'inside' })}
        renderItem={(appointment) => (
          <AppointmentCard
            appointment={appointment}
            isForGate
            onPress={() => openNextStep(navigation, appointment)}
          />
        )}
        empty={{ icon: 'bus-outline', title: t(`gate.empty.${state}`), message: t('gate.emptyMessage') }}
      />
    </>
  );
}

export function GateScreen({ navigation }) {
  const { t } = useTranslation();
  const { current } = useYards();
  const { org } = useUser();
  const searchInput = useRef(null);
  const logButton = (
    <IconButton
      icon="reader-outline"
      label={t('gateLog.title')}
      onPress={() => navigation.navigate('GateLog')}
    />
  );
  return (
    <TabScreen eyebrow={current?.name ?? org?.name} title={t('tabs.Gate')} actions={current && logButton}>
      <WithYard>
        {(yard) => (
          <>
            <Column isFlexible>
              <GateList yardId={yard.id} searchRef={searchInput} navigation={navigation} />
            </Column>
            <PlateScanner
              yardId={yard.id}
              onType={() => searchInput.current.focus()}
              navigation={navigation}
            />
          </>
        )}
      </WithYard>
    </TabScreen>
  );
}
