import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { ContainerSizeField } from '../../components/form/ContainerSizeField';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { ChoiceField } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { FormSkeleton, QueryView } from '../../components/states';
import { useProfile } from '../../hooks/community';
import { useProposeContract } from '../../hooks/contracts';
import { toIndiaDate } from '../../lib/dates';
import { parseAmount } from '../../lib/money';
import { canCarryLoads, canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { LaneField } from '../loads/LaneField';
import { LaneRateCard } from '../loads/LaneRateCard';
import { OtherOrgField } from './OtherOrgField';

const DEFAULT_DAY_COUNT = 90;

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
      <ContainerSizeField form={form} name="containerSize" />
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
      {orgId ? (
        <QueryView query={profile} skeleton={<FormSkeleton />}>
          {renderForm}
        </QueryView>
      ) : (
        renderForm()
      )}
    </Screen>
  );
}
