import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { ProgressBar } from '../../../components/figures';
import { Card, Column, Row, Tappable } from '../../../components/layout';
import { TOUCH_TARGET } from '../../../theme';

/** @param {{ bars: { label: string, value: number, note?: string, figure: string, isWarning?: boolean, onPress?: () => void }[] }} props */
export function BarList({ bars, children }) {
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Card gap="xs">
      {bars.map(({ label, value, note, figure, isWarning, onPress }) => {
        const Container = onPress ? Tappable : Column;
        return (
          <Container key={label} onPress={onPress} style={styles.bar}>
            <Row gap="xs">
              <Text weight="semibold" isFlexible numberOfLines={2}>
                {label}
              </Text>
              {note ? <Text variant="caption">{`${note} ·`}</Text> : null}
              <Text variant="caption" weight="bold" color={isWarning ? 'warning' : 'ink'}>
                {figure}
              </Text>
            </Row>
            <ProgressBar fraction={value / maxValue} color={isWarning ? 'brand' : 'ink'} />
          </Container>
        );
      })}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 6 },
});
