import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Body, Footer } from '../Screen';
import { confirmDiscard } from '../feedback';
import { Row } from '../layout';

function useDiscardGuard(form) {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (form.hasSaved() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}

/**
 * The fields of a `useApiForm` over its submit button, inside a `Screen`. It asks before typed text is lost.
 * `secondaryAction` holds the props of a second `Button`.
 */
export function FormBody({ form, submitLabel, submitVariant, secondaryAction, children }) {
  useDiscardGuard(form);
  return (
    <>
      <Body>{children}</Body>
      <Footer>
        {form.errorMessage && <Notice tone="error" message={form.errorMessage} />}
        <Row align="stretch">
          {secondaryAction && (
            <Button flex={2} variant="secondary" isDisabled={form.isPending} {...secondaryAction} />
          )}
          <Button
            flex={3}
            variant={submitVariant}
            label={submitLabel}
            isPending={form.isPending}
            onPress={form.submit}
          />
        </Row>
      </Footer>
    </>
  );
}

/** The error and submit button of a `useApiForm` in a sheet or a card. */
export function SubmitButton({ form, label, variant }) {
  const serverMessage = form.formState.errors.root?.server?.message;
  return (
    <>
      {serverMessage && <Notice tone="error" message={serverMessage} />}
      <Button variant={variant} label={label} isPending={form.isPending} onPress={form.submit} />
    </>
  );
}
