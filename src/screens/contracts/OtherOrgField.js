import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/OrgLabel';
import { SearchSheet } from '../../components/SearchSheet';
import { Field, PickerControl } from '../../components/form/Input';
import { useField } from '../../components/form/useField';
import { ListRow } from '../../components/rows';
import { useDirectory } from '../../hooks/community';
import { useUser } from '../../session/sessionStore';
import { ORG_TYPES_BY_SIDE } from '../community/orgTypes';

function OrgSheet({ title, side, onSelect, onClose }) {
  const { t } = useTranslation();
  const { orgId } = useUser();
  const [search, setSearch] = useState('');
  const directory = useDirectory(search);
  const orgs = directory.items.filter(
    (org) => org.id !== orgId && ORG_TYPES_BY_SIDE[side].includes(org.type),
  );
  const renderOrg = (org) => (
    <ListRow
      key={org.id}
      leading={<Avatar name={org.name} />}
      title={org.name}
      subtitle={t(`orgType.${org.type}`)}
      onPress={() => onSelect(org)}
    />
  );
  return (
    <SearchSheet
      title={title}
      searchLabel={t('directory.search')}
      search={search}
      onSearch={setSearch}
      query={directory}
      renderRows={() => orgs.map(renderOrg)}
      empty={{ title: t('directory.emptyTitle'), message: t('directory.emptyMessage') }}
      onClose={onClose}
    />
  );
}

/** Holds `otherOrg`, the org that takes the side opposite the form's `side`. */
export function OtherOrgField({ form }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name: 'otherOrg' });
  const [isOpen, setIsOpen] = useState(false);
  const side = form.watch('side') === 'shipper' ? 'provider' : 'shipper';
  const label = t(`trips.${side}`);

  function selectOrg(org) {
    setIsOpen(false);
    onChange(org);
  }

  return (
    <Field label={label} error={error}>
      <PickerControl
        label={label}
        text={value?.name}
        placeholder={t('common.choose')}
        icon="search-outline"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OrgSheet title={label} side={side} onSelect={selectOrg} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
