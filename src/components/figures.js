import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Card, Row } from './layout';

/** One figure with its label. Put two in a `Row` with `align="stretch"`. */
export function FigureTile({ label, icon, value, note, noteColor, onPress }) {
  return (
    <Card gap="xs" onPress={onPress} style={styles.tile}>
      <Row align="flex-start">
        <Text variant="label" isFlexible>
          {label}
        </Text>
        <Icon name={icon} size={16} color="secondary" />
      </Row>
      <Text variant={String(value).length > 9 ? 'figure' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" weight={noteColor && 'medium'} color={noteColor}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

/** The dark card that carries a screen's one main figure. */
export function HeadlineCard({ label, value, note, tag, children }) {
  return (
    <Card isDark gap="xs">
      <Row>
        <Text variant="label" color="inverseSecondary" isFlexible>
          {label}
        </Text>
        {tag}
      </Row>
      <Text variant="display" color="inverse" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {note ? (
        <Text variant="caption" color="inverseSecondary">
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

/** `fraction` is from 0 to 1. The text beside the bar states the same figure. */
export function ProgressBar({ fraction, color = 'accent' }) {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 6, minWidth: 6, borderRadius: 3 },
});
