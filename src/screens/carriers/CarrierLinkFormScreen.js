import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { ChoiceField, SelectField, SwitchField } from '../../components/form/choiceFields';
import { NumberField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { QueryView } from '../../components/states';
import { useCarrierLink, useSaveCarrierLink } from '../../hooks/carrierLinks';
import { useCarriers } from '../../hooks/shipments';
import { LinkedYardsField } from './LinkedYardsField';
import { FIELD_NAMES, parsePairs, toFormValues, toLinkInput } from './linkFormValues';

const AUTHENTICATIONS = ['none', 'form', 'basic', 'assertion'];

/** A technical value, labelled by `linkForm.<name>`. */
function SettingField({ name, ...props }) {
  const { t } = useTranslation();
  return <TextField name={name} label={t(`linkForm.${name}`)} autoCapitalize="none" {...props} />;
}

function PairsField(props) {
  return (
    <SettingField
      multiline
      isOptional
      findError={(text) => (parsePairs(text) ? null : 'pairs_invalid')}
      {...props}
    />
  );
}

function DcsaFields({ form, hasClientSecret }) {
  const { t } = useTranslation();
  const authentication = form.watch('authentication');
  const isAssertion = authentication === 'assertion';
  return (
    <>
      <SelectField
        form={form}
        name="authentication"
        label={t('linkForm.authentication')}
        options={AUTHENTICATIONS.map((value) => ({ value, label: t(`linkAuthentication.${value}`) }))}
      />
      {authentication !== 'none' && (
        <>
          <SettingField form={form} name="tokenUrl" inputMode="url" />
          <SettingField form={form} name="clientId" />
          <SettingField
            form={form}
            name="clientSecret"
            label={t(isAssertion ? 'linkForm.privateKey' : 'linkForm.clientSecret')}
            hint={hasClientSecret && t('linkForm.secretKept')}
            multiline={isAssertion}
            secureTextEntry={!isAssertion}
            isOptional={hasClientSecret}
          />
          {isAssertion && (
            <SettingField form={form} name="certificateThumbprint" hint={t('common.optional')} isOptional />
          )}
          <SettingField form={form} name="scope" hint={t('common.optional')} isOptional />
        </>
      )}
      <PairsField form={form} name="queryParameters" hint={t('linkForm.pairsHint')} />
      <Row gap="md" align="flex-start">
        {['requestsPerMinute', 'requestsPerDay'].map((name) => (
          <NumberField
            key={name}
            form={form}
            name={name}
            label={t(`linkForm.${name}`)}
            inputMode="numeric"
            isFlexible
          />
        ))}
      </Row>
    </>
  );
}

function LinkForm({ carrierId, link = {}, navigation }) {
  const { t } = useTranslation();
  const saveLink = useSaveCarrierLink(link.id);
  const form = useApiForm({
    defaultValues: toFormValues(link),
    fieldNames: FIELD_NAMES,
    onSubmit: (values) => saveLink.mutateAsync(toLinkInput(carrierId, values)),
    onSuccess({ id }) {
      showSuccess(t('linkForm.saved'));
      if (link.id) navigation.goBack();
      else navigation.replace('CarrierLink', { linkId: id });
    },
  });
  const isEdi = form.watch('kind') === 'edi';
  const storedHeaders = link.headerNames?.join(', ');
  return (
    <FormBody form={form} submitLabel={t('linkForm.save')}>
      {link.id ? (
        <SwitchField form={form} name="isEnabled" label={t('linkForm.isEnabled')} />
      ) : (
        <ChoiceField
          form={form}
          name="kind"
          label={t('linkForm.kind')}
          options={['dcsa', 'edi'].map((value) => ({ value, label: t(`linkKind.${value}`) }))}
        />
      )}
      <SettingField
        form={form}
        name="url"
        label={t(isEdi ? 'linkForm.codecoUrl' : 'linkForm.eventsUrl')}
        hint={isEdi && t('common.optional')}
        inputMode="url"
        isOptional={isEdi}
      />
      <PairsField
        form={form}
        name="headers"
        hint={storedHeaders ? t('linkForm.headersKept', { names: storedHeaders }) : t('linkForm.headersHint')}
      />
      {isEdi ? (
        <>
          <PairsField form={form} name="statusCodes" hint={t('linkForm.statusCodesHint')} />
          <LinkedYardsField form={form} />
        </>
      ) : (
        <DcsaFields form={form} hasClientSecret={link.hasClientSecret} />
      )}
    </FormBody>
  );
}

/** Edits `linkId`, or adds a link to `carrierId`. */
export function CarrierLinkFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { linkId, carrierId } = route.params ?? {};
  const query = useCarrierLink(linkId);
  const chosen = useCarriers().data?.items.find(({ id }) => id === carrierId);
  return (
    <Screen
      title={t(linkId ? 'carrierLinks.edit' : 'carrierLinks.add')}
      subtitle={(query.data?.carrier ?? chosen)?.name}
    >
      {linkId ? (
        <QueryView query={query} isFreshRequired>
          {(link) => <LinkForm carrierId={link.carrier.id} link={link} navigation={navigation} />}
        </QueryView>
      ) : (
        <LinkForm carrierId={carrierId} navigation={navigation} />
      )}
    </Screen>
  );
}
