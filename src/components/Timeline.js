import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Column, Row } from './layout';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'ink' },
  current: { name: 'radio-button-on', color: 'accent' },
  upcoming: { name: 'ellipse-outline', color: 'inputBorder' },
  warning: { name: 'alert-circle', color: 'warning' },
  failed: { name: 'close-circle', color: 'error' },
};

/** @param {{ entries: { id: string, state: keyof typeof MARKERS, title: string, note?: string, time?: string }[] }} props */
export function Timeline({ entries }) {
  return (
    <View role="list">
      {entries.map(({ id, state, title, note, time }, index) => {
        const next = entries[index + 1];
        return (
          <Row key={id} role="listitem" gap="md" align="stretch">
            <Column align="center">
              <Icon {...MARKERS[state]} size={20} />
              {next && <View style={[styles.line, next.state === 'upcoming' && styles.upcomingLine]} />}
            </Column>
            <Column isFlexible style={next && styles.spaced}>
              <Text weight="semibold" color={state === 'upcoming' ? 'secondary' : 'ink'}>
                {title}
              </Text>
              {note ? <Text variant="caption">{note}</Text> : null}
            </Column>
            {time ? <Text variant="caption">{time}</Text> : null}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2, backgroundColor: colors.ink },
  upcomingLine: { backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
});
