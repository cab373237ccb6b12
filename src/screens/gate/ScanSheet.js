import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CameraSheet } from '../../components/CameraSheet';
import { colors, radii } from '../../theme';

/**
 * A `CameraSheet` for a plate, container or face, with an outline that shows how large the subject should be.
 * `onType` offers the keyboard instead.
 */
export function ScanSheet({ scanType, onType, ...sheetProps }) {
  const { t } = useTranslation();
  return (
    <CameraSheet
      title={t(`check.${scanType}`)}
      hint={t(`scan.hint.${scanType}`)}
      guide={<View aria-hidden style={[styles.outline, styles[scanType]]} />}
      {...sheetProps}
    >
      {onType && <Button variant="secondary" label={t('scan.type')} onPress={onType} />}
    </CameraSheet>
  );
}

const styles = StyleSheet.create({
  outline: { borderColor: colors.inverse, borderWidth: 2, borderRadius: radii.card, pointerEvents: 'none' },
  plate: { width: '70%', aspectRatio: 2 },
  container: { width: '80%', aspectRatio: 1 },
  face: { width: '60%', aspectRatio: 0.8, borderRadius: 999 },
});
