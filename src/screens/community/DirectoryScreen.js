import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrgLink } from '../../components/OrgLink';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { Chip, ChipScroller } from '../../components/choices';
import { SearchInput } from '../../components/form/Input';
import { Card } from '../../components/layout';
import { useDirectory } from '../../hooks/community';

const ORG_TYPES = ['fleet_owner', 'transport_company', 'shipper', 'agent_broker', 'yard_operator'];

export function DirectoryScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [type, setType] = useState();
  return (
    <Screen title={t('directory.title')}>
      <Toolbar>
        <SearchInput label={t('directory.search')} value={search} onChangeText={setSearch} />
        <ChipScroller>
          {ORG_TYPES.map((value) => (
            <Chip
              key={value}
              role="checkbox"
              label={t(`orgType.${value}`)}
              isSelected={value === type}
              onPress={() => setType(value === type ? undefined : value)}
            />
          ))}
        </ChipScroller>
      </Toolbar>
      <PagedList
        query={useDirectory(search, type)}
        renderItem={(org) => (
          <Card>
            <OrgLink org={org} note={t(`orgType.${org.type}`)} />
          </Card>
        )}
        empty={{
          icon: 'search-outline',
          title: t('directory.emptyTitle'),
          message: t('directory.emptyMessage'),
        }}
      />
    </Screen>
  );
}
