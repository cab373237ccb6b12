import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyRow } from '../../components/CopyRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { ChipGroup } from '../../components/choices';
import { SubmitButton } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { Column } from '../../components/layout';
import { RowGroup } from '../../components/rows';
import { useCreateApiKey, useCreateWebhook } from '../../hooks/partners';
import { useUser } from '../../session/sessionStore';

const ACCESS_LEVELS = ['none', 'read', 'write'];

function listResources(orgType) {
  if (orgType === 'yard_operator') return ['yard', 'tracking'];
  return orgType === 'shipper'
    ? ['loads', 'trips', 'money', 'tracking']
    : ['loads', 'trips', 'money', 'fleet', 'yard', 'tracking'];
}

function Secret({ label, value }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('partners.shownOnce')} />
      <RowGroup>
        <CopyRow label={label} value={value} />
      </RowGroup>
    </>
  );
}

/** Holds `scopes`, such as `loads:write`. */
function ScopesField({ form }) {
  const { t } = useTranslation();
  const { value: scopes, onChange, error } = useField({ form, name: 'scopes' });
  const options = ACCESS_LEVELS.map((value) => ({ value, label: t(`partners.access.${value}`) }));

  function renderResource(resource) {
    const label = t(`partners.resource.${resource}`);
    const otherScopes = scopes.filter((scope) => !scope.startsWith(`${resource}:`));
    return (
      <Field key={resource} label={label}>
        <ChipGroup
          label={label}
          options={options}
          isStretched
          value={ACCESS_LEVELS.find((level) => scopes.includes(`${resource}:${level}`)) ?? 'none'}
          onChange={(level) =>
            onChange(level === 'none' ? otherScopes : [...otherScopes, `${resource}:${level}`])
          }
        />
      </Field>
    );
  }

  return (
    <Field error={error}>
      <Column gap="md">{listResources(useUser().org.type).map(renderResource)}</Column>
    </Field>
  );
}

export function ApiKeySheet({ onClose }) {
  const { t } = useTranslation();
  const [token, setToken] = useState(null);
  const createKey = useCreateApiKey();
  const form = useApiForm({
    defaultValues: { name: '', scopes: [] },
    onSubmit: createKey.mutateAsync,
    onSuccess: (key) => setToken(key.token),
  });
  return (
    <Sheet title={t('partners.addKey')} isDirty={form.isDirty} onClose={onClose}>
      {token ? (
        <Secret label={t('partners.key')} value={token} />
      ) : (
        <>
          <TextField form={form} name="name" label={t('partners.keyName')} />
          <ScopesField form={form} />
          <SubmitButton form={form} label={t('partners.createKey')} />
        </>
      )}
    </Sheet>
  );
}

export function WebhookSheet({ onClose }) {
  const { t } = useTranslation();
  const [secret, setSecret] = useState(null);
  const createWebhook = useCreateWebhook();
  const form = useApiForm({
    defaultValues: { url: '' },
    onSubmit: createWebhook.mutateAsync,
    onSuccess: (webhook) => setSecret(webhook.secret),
  });
  return (
    <Sheet title={t('partners.addWebhook')} isDirty={form.isDirty} onClose={onClose}>
      {secret ? (
        <Secret label={t('partners.signingSecret')} value={secret} />
      ) : (
        <>
          <TextField
            form={form}
            name="url"
            label={t('partners.url')}
            hint={t('partners.urlHint')}
            inputMode="url"
            autoCapitalize="none"
          />
          <SubmitButton form={form} label={t('common.add')} />
        </>
      )}
    </Sheet>
  );
}
