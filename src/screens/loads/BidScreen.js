import dayjs from 'dayjs';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadOverview } from '../../components/LoadCard';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { ChoiceField } from '../../components/form/choiceFields';
import { AmountField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Card } from '../../components/layout';
import { QueryView } from '../../components/states';
import { useLoadBids, usePlaceBid } from '../../hooks/bids';
import { formatAmount, parseAmount } from '../../lib/money';
import { toBrokerageInput } from '../brokers/BrokerageFields';
import { LaneRateCard } from './LaneRateCard';
import { buildOfferValues, OfferFields, WithOfferData } from './OfferFields';
import { useBidWithdrawal } from './useBidWithdrawal';

const VALIDITY_HOURS = [3, 12, 24, 48];

function BidForm({ load, vehicles, activeBid, navigation }) {
  const { t } = useTranslation();
  const placeBid = usePlaceBid(load.id);
  // Fixed at the first attempt, so that a retry is the same request under its idempotency key.
  const firstAttemptAt = useRef(null);
  const form = useApiForm({
    defaultValues: {
      ...buildOfferValues(load, vehicles),
      ...(activeBid && { vehicleId: activeBid.vehicleId, containerCount: activeBid.containerCount }),
      amount: formatAmount(activeBid?.amount ?? load.targetPrice),
      validityHours: 24,
    },
    fieldNames: { validUntil: 'validityHours' },
    onSubmit({ amount, validityHours, ...offer }) {
      firstAttemptAt.current ??= dayjs();
      const validUntil = firstAttemptAt.current.add(validityHours, 'hour').toISOString();
      return placeBid.mutateAsync({
        ...offer,
        brokerage: toBrokerageInput(offer.brokerage),
        amount: parseAmount(amount),
        validUntil,
        expectedVersion: load.version,
      });
    },
    onSuccess({ amount }) {
      showSuccess(t('bids.placed', { amount }));
      navigation.goBack();
    },
  });
  const withdrawal = useBidWithdrawal(activeBid, () => navigation.goBack());
  const validityOptions = VALIDITY_HOURS.map((count) => ({
    value: count,
    label: t('dates.hours', { count }),
  }));
  return (
    <FormBody
      form={form}
      submitLabel={t(activeBid ? 'bids.replace' : 'bids.submit')}
      secondaryAction={withdrawal && { ...withdrawal, variant: 'danger' }}
    >
      <Card>
        <LoadOverview load={load} />
      </Card>
      <AmountField
        form={form}
        name="amount"
        label={t('bids.amount')}
        hint={activeBid && t('bids.replaceHint', { amount: activeBid.amount })}
        isPositive
        selectTextOnFocus
      />
      <LaneRateCard load={load} amount={parseAmount(form.watch('amount'))} />
      <OfferFields form={form} load={load} vehicles={vehicles} />
      <ChoiceField form={form} name="validityHours" label={t('bids.validity')} options={validityOptions} />
    </FormBody>
  );
}

export function BidScreen({ navigation, route }) {
  const { t } = useTranslation();
  const loadId = route.params?.loadId;
  return (
    <Screen title={t('bids.title')}>
      <QueryView query={useLoadBids(loadId)} hasStaleNotice={false} isFreshRequired>
        {(bids) => (
          <WithOfferData loadId={loadId}>
            {(data) => (
              <BidForm
                {...data}
                activeBid={bids.find((bid) => bid.status === 'active')}
                navigation={navigation}
              />
            )}
          </WithOfferData>
        )}
      </QueryView>
    </Screen>
  );
}
