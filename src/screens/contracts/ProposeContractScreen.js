import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/OrgLabel';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { showSuccess } from '../../components/feedback';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { Field, Input, PickerControl } from '../../components/form/Input';
import { ChoiceField } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { Row } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { useDirectory, useProfile } from '../../hooks/community';
import { useProposeContract } from '../../hooks/contracts';
import { toIndiaDate } from '../../lib/dates';
import { CONTAINER_SIZES } from '../../lib/loads';
import { parseAmount } from '../../lib/money';
import { canCarryLoads, canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { LaneField } from '../loads/LaneField';
import { LaneRateCard } from '../loads/LaneRateCard';

const DEFAULT_DAY_COUNT = 90;

function OrgSheet({ title, onSelect, onClose }) {
  const { t } = useTranslation();
  const { orgId } = useUser();
  const [search, setSearch] = useState('');
  const directory = useDirectory(search);
  const orgs = directory.items.filter((org) => org.id !== orgId && org.type !== 'yard_operator');
  const searchInput = (
    <Input
      autoFocus
      icon="search-outline"
      aria-label={t('directory.search')}
      placeholder={t('directory.search')}
      maxLength={120}
      value={search}
      onChangeText={setSearch}
    />
  );
  return (
    <Sheet title={title} header={searchInput} isTall onClose={onClose}>
      <QueryView query={directory} isInline>
        {() =>
          orgs.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title={t('directory.emptyTitle')}
              message={t('directory.emptyMessage')}
            />
          ) : (
            orgs.map((org) => (
              <CardRow
                key={org.id}
                leading={<Avatar name={org.name} />}
                title={org.name}
                subtitle={t(`orgType.${org.type}`)}
                onPress={() => onSelect(org)}
              />
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}

function OtherOrgField({ form }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name: 'otherOrg' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t(form.watch('side') === 'shipper' ? 'trips.provider' : 'trips.shipper');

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
      {isOpen && <OrgSheet title={label} onSelect={selectOrg} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

function ContractForm({ otherOrg = null, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const proposeContract = useProposeContract();
  const form = useApiForm({
    defaultValues: {
      side: canPostLoads(user) && otherOrg?.type !== 'shipper' ? 'shipper' : 'provider',
      otherOrg,
      origin: null,
      destination: null,
      containerSize: 40,
      ratePerContainer: '',
      validFrom: toIndiaDate(),
      validTo: toIndiaDate(new Date(), DEFAULT_DAY_COUNT),
    },
    fieldNames: { shipperOrgId: 'otherOrg', providerOrgId: 'otherOrg', destinationCityId: 'destination' },
    onSubmit({ side, otherOrg: { id }, origin, destination, ratePerContainer, ...terms }) {
      const [shipperOrgId, providerOrgId] = side === 'shipper' ? [user.orgId, id] : [id, user.orgId];
      return proposeContract.mutateAsync({
        ...terms,
        shipperOrgId,
        providerOrgId,
        originCityId: origin.id,
        destinationCityId: destination.id,
        ratePerContainer: parseAmount(ratePerContainer),
      });
    },
    onSuccess({ id }) {
      showSuccess(t('contracts.proposed'));
      navigation.replace('Contract', { contractId: id });
    },
  });
  const values = form.watch();
  return (
    <FormBody form={form} submitLabel={t('contracts.submit')}>
      {canPostLoads(user) && canCarryLoads(user) && (
        <ChoiceField
          form={form}
          name="side"
          label={t('contracts.side')}
          options={['shipper', 'provider'].map((value) => ({ value, label: t(`trips.${value}`) }))}
        />
      )}
      <OtherOrgField form={form} />
      <LaneField form={form} />
      <ChoiceField
        form={form}
        name="containerSize"
        label={t('loads.containerSize')}
        options={CONTAINER_SIZES.map((size) => ({ value: size, label: t('units.feet', { size }) }))}
      />
      <AmountField form={form} name="ratePerContainer" label={t('contracts.rate')} isPositive />
      <LaneRateCard
        load={{ ...values, mode: 'road', containerType: 'dry' }}
        amount={parseAmount(values.ratePerContainer)}
      />
      <Row gap="md" align="flex-start">
        <DateField
          form={form}
          name="validFrom"
          label={t('market.firstDate')}
          minDate={toIndiaDate()}
          isFlexible
        />
        <DateField
          form={form}
          name="validTo"
          label={t('market.lastDate')}
          minDate={values.validFrom}
          isFlexible
        />
      </Row>
    </FormBody>
  );
}

/** Proposes to `orgId`, or to an org that the user chooses. */
export function ProposeContractScreen({ navigation, route }) {
  const { t } = useTranslation();
  const orgId = route.params?.orgId;
  const profile = useProfile(orgId, { enabled: Boolean(orgId) });
  const renderForm = (org) => <ContractForm otherOrg={org} navigation={navigation} />;
  return (
    <Screen title={t('contracts.proposeTitle')}>
      {orgId ? <QueryView query={profile}>{renderForm}</QueryView> : renderForm()}
    </Screen>
  );
}
