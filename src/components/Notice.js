import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../theme';
import { LinkButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Row } from './layout';

const STYLES_BY_TONE = {
  neutral: { color: 'secondary', icon: 'information-circle-outline' },
  info: { color: 'accent', icon: 'information-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
  warning: { color: 'warning', icon: 'warning-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
};

/** A tinted message, with an optional `action` of `{ label, onPress }`. */
export function Notice({ tone = 'info', icon, message, action }) {
  const { color, icon: defaultIcon } = STYLES_BY_TONE[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tones[tone].backgroundColor }]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={color} />
      <Text variant="caption" weight="medium" color={color} isFlexible>
        {message}
      </Text>
      {action && <LinkButton color={color} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
});
