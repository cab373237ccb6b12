import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimation, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing, TOUCH_TARGET } from '../theme';
import { BackButton } from './Screen';
import { Row, Tappable } from './layout';

const MAP_SHARE = 0.4;

/**
 * A map under a bottom sheet that a tap or a fling on its handle expands. `renderMap` gets the props of a
 * `MapCanvas`, and `actions` float at the top right.
 */
export function MapSheetLayout({ renderMap, actions, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const barBottom = insets.top + spacing.sm + TOUCH_TARGET;
  const mapHeight = Math.max(height * MAP_SHARE, barBottom + 150);

  const { gesture, moveSheet } = useMemo(() => {
    function animateTo(shouldExpand) {
      LayoutAnimation.easeInEaseOut();
      setIsExpanded(shouldExpand);
    }
    const buildFling = (direction) =>
      Gesture.Fling()
        .direction(direction)
        .runOnJS(true)
        .onStart(() => animateTo(direction === Directions.UP));
    return {
      gesture: Gesture.Race(buildFling(Directions.UP), buildFling(Directions.DOWN)),
      moveSheet: animateTo,
    };
  }, []);

  return (
    <View style={styles.screen}>
      {renderMap({
        topInset: barBottom,
        bottomInset: radii.sheet,
        style: [styles.map, { height: mapHeight + radii.sheet }],
      })}
      <Row style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <BackButton isPlain={false} />
        <Row>{actions}</Row>
      </Row>
      <View style={[styles.sheet, { marginTop: isExpanded ? barBottom + spacing.sm : mapHeight }]}>
        <GestureDetector gesture={gesture}>
          <Tappable
            aria-label={t(isExpanded ? 'common.showMap' : 'common.showDetails')}
            hitSlop={spacing.md}
            onPress={() => moveSheet(!isExpanded)}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Tappable>
        </GestureDetector>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  map: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  sheet: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -2px 12px ${colors.ink}1F`,
  },
  handleArea: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.inputBorder },
});
