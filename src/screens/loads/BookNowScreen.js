import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { FormBody } from '../../components/form/FormBody';
import { useBookNow } from '../../hooks/loads';
import { getBookNowPrice } from '../../lib/loads';
import { toBrokerageInput } from '../brokers/BrokerageFields';
import { buildOfferValues, OfferFields, WithOfferData } from './OfferFields';
import { BookingTerms, useBookingForm } from './bookingParts';

function BookNowForm({ load, vehicles, navigation }) {
  const { t } = useTranslation();
  const bookNow = useBookNow(load.id);
  const price = getBookNowPrice(load);
  const form = useBookingForm({
    load,
    defaultValues: buildOfferValues(load, vehicles),
    onSubmit: (values) =>
      bookNow.mutateAsync({
        ...values,
        brokerage: toBrokerageInput(values.brokerage),
        expectedVersion: load.version,
        expectedPrice: price,
      }),
    navigation,
  });
  return (
    <FormBody form={form} submitLabel={t('booking.confirm')}>
      <BookingTerms load={load} price={price} count={form.watch('containerCount')}>
        <OfferFields form={form} load={load} vehicles={vehicles} />
      </BookingTerms>
    </FormBody>
  );
}

export function BookNowScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('booking.title')}>
      <WithOfferData loadId={route.params?.loadId}>
        {(data) => <BookNowForm {...data} navigation={navigation} />}
      </WithOfferData>
    </Screen>
  );
}
