import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tappable } from './layout';

const VISIBLE_COUNT = 4;

/** A row of `{ route, icon }`, each labelled by `shortcuts.<route>`. The first is the main action. */
export function Shortcuts({ shortcuts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Half of the next shortcut shows that the row scrolls.
  const columnCount = shortcuts.length > VISIBLE_COUNT ? VISIBLE_COUNT + 0.5 : VISIBLE_COUNT;
  const width = (useWindowDimensions().width - 2 * spacing.sm) / columnCount;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map(({ route, icon }, index) => (
        <Tappable key={route} onPress={() => navigation.navigate(route)} style={[styles.shortcut, { width }]}>
          <View style={[styles.tile, index === 0 && styles.mainTile]}>
            <Icon name={icon} size={22} color={index === 0 ? 'inverse' : 'ink'} />
          </View>
          <Text variant="caption" weight="semibold" color="ink" align="center">
            {t(`shortcuts.${route}`)}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.sm },
  shortcut: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  mainTile: { backgroundColor: colors.ink, borderColor: colors.ink },
});
