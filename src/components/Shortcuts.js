import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tappable } from './layout';

/** A grid of `{ route, icon }`, four across, each labelled by `shortcuts.<route>`. The first is the main action. */
export function Shortcuts({ shortcuts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {shortcuts.map(({ route, icon }, index) => (
        <Tappable key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <View style={[styles.tile, index === 0 && styles.mainTile]}>
            <Icon name={icon} size={22} color={index === 0 ? 'inverse' : 'ink'} />
          </View>
          <Text variant="caption" weight="semibold" color="ink" align="center">
            {t(`shortcuts.${route}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  shortcut: { width: '25%', alignItems: 'center', gap: spacing.xs },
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
