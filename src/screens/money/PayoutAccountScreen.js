import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen } from '../../components/Screen';
import { runMutation, showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { CodeField, IdentifierField, TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';
import { RowGroup, ValueRow } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { usePayoutAccount, useRequestPayoutCode, useSetPayoutAccount } from '../../hooks/money';
import { formatPhone } from '../../lib/identifiers';
import { hasAnyRole } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';

const ACCOUNT_FIELDS = ['holderName', 'accountNumber', 'ifsc', 'upiId'];

function PayoutForm({ requestCode, onSaved }) {
  const { t } = useTranslation();
  const user = useUser();
  const setAccount = useSetPayoutAccount();
  const form = useApiForm({
    defaultValues: { code: '', holderName: user.org.name, accountNumber: '', ifsc: '', upiId: '' },
    onSubmit: (values) => setAccount.mutateAsync({ ...values, upiId: omitBlank(values.upiId) }),
    onSuccess() {
      showSuccess(t('payout.saved'));
      onSaved();
    },
  });
  return (
    <FormBody form={form} submitLabel={t('payout.save')}>
      <TextField form={form} name="holderName" label={t('payout.holderName')} autoCapitalize="words" />
      <IdentifierField
        form={form}
        name="accountNumber"
        label={t('payout.accountNumber')}
        inputMode="numeric"
      />
      <IdentifierField form={form} name="ifsc" label={t('payout.ifsc')} />
      <TextField
        form={form}
        name="upiId"
        label={t('payout.upiId')}
        hint={t('common.optional')}
        inputMode="email"
        autoCapitalize="none"
        isOptional
      />
      <CodeField
        form={form}
        name="code"
        label={t('common.code')}
        hint={t('signIn.codeHint', { phone: formatPhone(user.phone) })}
        autoFocus={false}
      />
      <Row>
        <LinkButton
          label={t('signIn.resend')}
          onPress={() => runMutation(requestCode, { successMessage: t('signIn.codeResent') })}
        />
      </Row>
    </FormBody>
  );
}

export function PayoutAccountScreen() {
  const { t } = useTranslation();
  const isOwner = hasAnyRole(useUser(), 'org_owner');
  const query = usePayoutAccount();
  const requestCode = useRequestPayoutCode();
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    isPending: requestCode.isPending,
    onPress: async () => setIsEditing(await runMutation(requestCode, {})),
  };

  const renderAccount = ({ account }) => (
    <>
      <Body onRefresh={query.refetch}>
        {account ? (
          <RowGroup>
            {ACCOUNT_FIELDS.filter((name) => account[name]).map((name) => (
              <ValueRow key={name} label={t(`payout.${name}`)} value={account[name]} />
            ))}
          </RowGroup>
        ) : (
          <EmptyState
            icon="business-outline"
            title={t('payout.emptyTitle')}
            message={t('payout.emptyMessage')}
          />
        )}
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message={t(isOwner ? 'payout.codeNote' : 'payout.ownerOnly')}
        />
      </Body>
      {isOwner && (
        <Footer>
          <Button
            variant={account ? 'secondary' : 'primary'}
            label={t(account ? 'payout.change' : 'payout.add')}
            {...editAction}
          />
        </Footer>
      )}
    </>
  );
  return (
    <Screen title={t('payout.title')}>
      {isEditing ? (
        <PayoutForm requestCode={requestCode} onSaved={() => setIsEditing(false)} />
      ) : (
        <QueryView query={query}>{renderAccount}</QueryView>
      )}
    </Screen>
  );
}
