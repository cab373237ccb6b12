import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { confirmDiscard } from './feedback';
import { Row } from './layout';
import { ListRow, RowGroup } from './rows';

/**
 * A bottom sheet, open while mounted. `header` stays in place, and `isTall` fixes the height, for a search.
 * With `isDirty` it asks before the user dismisses it.
 */
export function Sheet({ title, header, isTall, isDirty, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={dismissSheet}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={[styles.wrapper, { marginTop: 0, paddingTop: insets.top + spacing.xl }]}
        contentContainerStyle={[styles.container, isTall && styles.tall]}
      >
        <View role="dialog" aria-label={title} style={[styles.sheet, isTall && styles.tall]}>
          <Row style={styles.titleRow}>
            <Text role="heading" variant="figure" isFlexible>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} isPlain onPress={dismissSheet} />
          </Row>
          {header && <View style={styles.header}>{header}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

/** A sheet of actions, each the props of a `ListRow`. Empty entries are skipped. */
export function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.filter(Boolean).map(({ onPress, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { flexShrink: 1, maxHeight: '100%' },
  tall: { flex: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titleRow: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
