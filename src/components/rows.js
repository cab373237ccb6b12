import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../theme';
import { LinkButton } from './Button';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Card, Column, Divider, Row, Tappable } from './layout';

/** A titled part of a screen, with an optional `action` of `{ label, onPress }` beside the title. */
export function Section({ title, action, children }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row>
        <Text role="heading" variant="heading" isFlexible>
          {title}
        </Text>
        {action && <LinkButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}

/** A card of rows with a line between each. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** A row with a leading icon or element. With `onPress` and no `trailing`, it ends in a chevron. */
export function ListRow({ icon, tone, leading, title, subtitle, trailing, isDisabled, onPress }) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <Text weight="semibold">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Tappable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Tappable>
  );
}

/** A `ListRow` in a card of its own. */
export function CardRow(props) {
  return (
    <RowGroup>
      <ListRow {...props} />
    </RowGroup>
  );
}

/** A label with its value, as text in `value` or as children. */
export function ValueRow({ label, note, noteColor, value, isTotal, children }) {
  return (
    <Row gap="md" style={styles.row}>
      <Column style={styles.label}>
        <Text weight={isTotal ? 'bold' : 'regular'}>{label}</Text>
        {note ? (
          <Text variant="caption" color={noteColor}>
            {note}
          </Text>
        ) : null}
      </Column>
      {children}
      {value !== undefined && (
        <Text
          variant={isTotal ? 'heading' : 'body'}
          weight={isTotal ? 'bold' : 'semibold'}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  group: { gap: 0, paddingVertical: 2 },
  row: { minHeight: TOUCH_TARGET, paddingVertical: 10 },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '62%' },
});
