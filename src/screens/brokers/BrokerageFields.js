import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChoiceField, SelectField } from '../../components/form/choiceFields';
import { AmountField, NumberField } from '../../components/form/textFields';
import { Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { useClients, useIsBroker } from '../../hooks/brokers';
import { formatAmount, parseAmount, parseDecimal } from '../../lib/money';

/** @typedef {import('../../api/generated/client').Brokerage} Brokerage */

/** @param {Brokerage | null} [brokerage] */
export function toBrokerageValues(brokerage) {
  return {
    clientId: brokerage?.clientId ?? null,
    kind: brokerage?.flatAmount ? 'flat' : 'percent',
    flatAmount: brokerage?.flatAmount ? formatAmount(brokerage.flatAmount) : '',
    percent: String(brokerage?.percent ?? ''),
  };
}

/** @returns {Brokerage | undefined} */
export function toBrokerageInput({ clientId, kind, flatAmount, percent }) {
  if (!clientId) return undefined;
  return kind === 'flat'
    ? { clientId, flatAmount: parseAmount(flatAmount) }
    : { clientId, percent: parseDecimal(percent) };
}

/** Holds the id of one of a broker's clients, or null. */
export function ClientField(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clients = useClients().data;
  const addAction = clients && { label: t('clients.add'), onPress: () => navigation.navigate('EditClient') };
  const options = [
    ...(clients ?? []).map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t('clients.none') },
  ];
  return <SelectField {...props} options={options} addAction={addAction} isOptional />;
}

/** Holds `brokerage`. Only a broker sees it. */
export function BrokerageFields({ form }) {
  const { t } = useTranslation();
  const { clientId, kind } = form.watch('brokerage');
  if (!useIsBroker()) return null;
  return (
    <Section title={t('commissions.section')}>
      <ClientField
        form={form}
        name="brokerage.clientId"
        label={t('clients.client')}
        hint={t('commissions.private')}
      />
      {clientId && (
        <Row gap="md" align="flex-start">
          <ChoiceField
            form={form}
            name="brokerage.kind"
            label={t('commissions.title')}
            isFlexible
            options={['percent', 'flat'].map((value) => ({ value, label: t(`commissions.${value}`) }))}
          />
          {kind === 'flat' ? (
            <AmountField
              form={form}
              name="brokerage.flatAmount"
              label={t('commissions.flatLabel')}
              isOptional
              isFlexible
            />
          ) : (
            <NumberField
              form={form}
              name="brokerage.percent"
              label={t('commissions.percentLabel')}
              suffix="%"
              isOptional
              isFlexible
            />
          )}
        </Row>
      )}
    </Section>
  );
}
