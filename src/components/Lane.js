import i18next from 'i18next';
import { StyleSheet, View } from 'react-native';
import { getCityName } from '../lib/labels';
import { colors } from '../theme';
import { Text } from './Text';
import { Column, Row } from './layout';

/**
 * The state of a city, or the country of a foreign port. One that the server adds later reads in English.
 * @param {import('../api/generated/client').City} city
 */
export function getRegionName({ state }) {
  return i18next.t(`regions.${state}`, { defaultValue: state });
}

/** The ring that marks an origin, or the square that marks a destination. */
export function LaneMark({ isDestination, size = 10 }) {
  return <View style={[{ width: size, height: size }, isDestination ? styles.square : styles.ring]} />;
}

function LaneEnd({ city, isDestination }) {
  return (
    <Row>
      <LaneMark isDestination={isDestination} />
      <Text variant="heading" numberOfLines={1} isFlexible>
        {getCityName(city)} <Text variant="caption">{city.stateCode}</Text>
      </Text>
    </Row>
  );
}

export function Lane({ origin, destination }) {
  return (
    <Column gap="sm" isFlexible>
      <View style={styles.connector} />
      <LaneEnd city={origin} />
      <LaneEnd city={destination} isDestination />
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: 10, borderWidth: 2, borderColor: colors.ink, backgroundColor: colors.surface },
  square: { borderRadius: 2, backgroundColor: colors.accent },
  connector: {
    position: 'absolute',
    left: 4,
    top: '25%',
    bottom: '25%',
    width: 2,
    backgroundColor: colors.inputBorder,
  },
});
