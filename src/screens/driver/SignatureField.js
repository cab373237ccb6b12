import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ControlFrame, Field } from '../../components/form/Input';
import { useField } from '../../components/form/useField';
import { Column, Row } from '../../components/layout';
import { getDevice } from '../../device/currentDevice';
import { colors, radii } from '../../theme';

/** The pad has a sheet to itself, because inside the form a stroke would scroll the screen. */
function SignatureSheet({ title, onDone, onClose }) {
  const { t } = useTranslation();
  const { SignaturePad } = getDevice();
  const [uri, setUri] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  function clearPad() {
    setUri(null);
    setAttemptCount(attemptCount + 1);
  }
  const pad = (
    <Column gap="sm">
      <Text color="secondary">{t('pod.signatureHint')}</Text>
      <View role="img" aria-label={t('pod.signaturePad')} style={styles.pad}>
        <SignaturePad key={attemptCount} onChange={setUri} />
      </View>
    </Column>
  );
  return (
    <Sheet title={title} header={pad} isDirty={uri !== null} onClose={onClose}>
      <Row>
        <Button flex={2} variant="secondary" label={t('common.clear')} onPress={clearPad} />
        <Button flex={3} label={t('common.done')} isDisabled={!uri} onPress={() => onDone(uri)} />
      </Row>
    </Sheet>
  );
}

/** Holds the URI of a PNG on the phone. */
export function SignatureField({ label, ...binding }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(binding);
  const [isOpen, setIsOpen] = useState(false);
  function saveSignature(uri) {
    onChange(uri);
    setIsOpen(false);
  }
  return (
    <Field label={label} error={error}>
      <ControlFrame
        aria-label={t(value ? 'pod.signAgain' : 'pod.sign')}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
        style={styles.frame}
      >
        {value ? (
          <Photo uri={value} label={label} contentFit="contain" style={styles.preview} />
        ) : (
          <>
            <Icon name="create-outline" size={22} />
            <Text weight="semibold">{t('pod.sign')}</Text>
          </>
        )}
      </ControlFrame>
      {isOpen && <SignatureSheet title={label} onDone={saveSignature} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { height: 96, justifyContent: 'center' },
  preview: { flex: 1, height: 88, borderWidth: 0, backgroundColor: colors.surface },
  pad: {
    height: 240,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
