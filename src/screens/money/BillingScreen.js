import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Body, Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { CityField, OptionList } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { CardRow, Section } from '../../components/rows';
import { QueryView } from '../../components/states';
import { useBillingProfile, useSetBillingProfile } from '../../hooks/money';
import { canCarryLoads, hasAnyRole } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';

/** @typedef {import('../../api/generated/client').BillingProfile} BillingProfile */

/** @param {BillingProfile} profile */
function listGstOptions(t, { rates, hasGstin }) {
  const choices = [
    ['reverse_charge', rates.reverseChargePercent],
    ...rates.forwardChargePercents.map((percent) => ['forward_charge', percent]),
    ['none', 0],
  ];
  return choices.map(([treatment, percent]) => {
    const isDisabled = treatment === 'forward_charge' && !hasGstin;
    return {
      value: `${treatment}:${percent}`,
      label: t(`gst.${treatment}`, { percent }),
      note: t(isDisabled ? 'errors.gstin_required' : `gstNote.${treatment}`),
      isDisabled,
    };
  });
}

function PartyRow({ party }) {
  return (
    <CardRow
      icon="business-outline"
      title={party.name}
      subtitle={[party.taxId, party.state].filter(Boolean).join(' · ')}
    />
  );
}

/** @param {{ profile: BillingProfile }} props */
function BillingForm({ profile, onSaved }) {
  const { t } = useTranslation();
  const isIssuer = canCarryLoads(useUser());
  const setProfile = useSetBillingProfile();
  const form = useApiForm({
    defaultValues: {
      gst: `${profile.gstTreatment}:${profile.gstPercent}`,
      address: profile.address ?? '',
      city: profile.city,
    },
    onSubmit({ gst, address, city }) {
      const [gstTreatment, percent] = gst.split(':');
      return setProfile.mutateAsync({
        gstTreatment,
        gstPercent: Number(percent),
        address: omitBlank(address),
        cityId: city?.id,
      });
    },
    onSuccess() {
      showSuccess(t('billing.saved'));
      onSaved();
    },
  });
  return (
    <FormBody form={form} submitLabel={t('common.save')}>
      <PartyRow party={profile.party} />
      <TextField
        form={form}
        name="address"
        label={t('billing.address')}
        multiline
        maxLength={1000}
        isOptional
      />
      <CityField
        form={form}
        name="city"
        label={t('billing.city')}
        hint={!profile.hasGstin && t('billing.cityHint')}
        isOptional
      />
      {isIssuer && (
        <Section title={t('billing.gst')}>
          <OptionList
            options={listGstOptions(t, profile)}
            value={form.watch('gst')}
            onChange={(gst) => form.setValue('gst', gst, { shouldDirty: true })}
          />
        </Section>
      )}
    </FormBody>
  );
}

export function BillingScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = hasAnyRole(useUser(), 'org_owner');
  const renderProfile = (profile) =>
    isOwner ? (
      <BillingForm profile={profile} onSaved={navigation.goBack} />
    ) : (
      <Body>
        <PartyRow party={profile.party} />
        <CardRow
          icon="calculator-outline"
          title={t(`gst.${profile.gstTreatment}`, { percent: profile.gstPercent })}
          subtitle={profile.party.address}
        />
        <Notice tone="neutral" icon="lock-closed-outline" message={t('payout.ownerOnly')} />
      </Body>
    );
  return (
    <Screen title={t('accountLinks.Billing')}>
      <QueryView query={useBillingProfile()} isFreshRequired>
        {renderProfile}
      </QueryView>
    </Screen>
  );
}
