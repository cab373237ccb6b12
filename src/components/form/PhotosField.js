import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { CameraSheet } from '../CameraSheet';
import { Icon } from '../Icon';
import { Thumbnail } from '../Photo';
import { Text } from '../Text';
import { Row, Tappable } from '../layout';
import { Field } from './Input';
import { useField } from './useField';

const TILE_SIZE = 96;

/** Holds an array of URIs: files on the phone, or uploads. Send each through `uploadFile`. */
export function PhotosField({ label, hint, maxCount = 1, ...binding }) {
  const { t } = useTranslation();
  const { value: uris, onChange, error } = useField(binding);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  function addPhoto(uri) {
    setIsCameraOpen(false);
    onChange([...uris, uri]);
  }
  return (
    <Field label={label} hint={hint} error={error}>
      <Row isWrapping>
        {uris.map((uri, index) => (
          <View key={uri}>
            <Thumbnail uri={uri} label={t('camera.photoNumber', { number: index + 1 })} size={TILE_SIZE} />
            <Tappable
              aria-label={t('camera.removePhoto')}
              hitSlop={spacing.md}
              onPress={() => onChange(uris.filter((other) => other !== uri))}
              style={styles.remove}
            >
              <Icon name="close" size={16} color="inverse" />
            </Tappable>
          </View>
        ))}
        {uris.length < maxCount && (
          <Tappable
            onPress={() => setIsCameraOpen(true)}
            style={[styles.add, uris.length === 0 && styles.wide, error && styles.invalid]}
          >
            <Icon name="camera-outline" size={24} />
            <Text variant="caption" weight="semibold" color="ink" align="center">
              {t('camera.addPhoto')}
            </Text>
          </Tappable>
        )}
      </Row>
      {isCameraOpen && (
        <CameraSheet title={label} hint={hint} onCapture={addPhoto} onClose={() => setIsCameraOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  add: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.secondary,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  wide: { width: '100%' },
  invalid: { borderColor: colors.error },
  remove: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: 12,
    backgroundColor: colors.ink,
  },
});
