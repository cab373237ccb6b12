import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../lib/identifiers';
import { colors, radii } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tag } from './labels';
import { Row } from './layout';

export function Avatar({ name, size = 40 }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {name ? <Text weight="bold">{getInitials(name)}</Text> : <Icon name="person" />}
    </View>
  );
}

/**
 * An org's name with its verification and rating.
 * @param {{ org: import('../api/generated/client').OrgSummary, isProminent?: boolean }} props
 */
export function OrgLabel({ org, isProminent }) {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.label}>
      <Text
        variant={isProminent ? 'body' : 'caption'}
        weight={isProminent ? 'semibold' : 'medium'}
        color="ink"
        numberOfLines={2}
        style={styles.name}
      >
        {org.name}
      </Text>
      {org.verifyStatus === 'verified' ? (
        <View role="img" aria-label={t('status.verification.verified')}>
          <Icon name="shield-checkmark" size={15} color="accent" />
        </View>
      ) : (
        <Tag label={t('status.verification.unverified')} />
      )}
      {org.ratingCount > 0 && (
        <Row
          gap="xs"
          role="img"
          aria-label={t('common.rating', { average: org.ratingAvg.toFixed(1), count: org.ratingCount })}
        >
          <Icon name="star" size={13} color="star" />
          <Text variant="caption" weight="bold" color="ink">
            {org.ratingAvg.toFixed(1)}
          </Text>
          <Text variant="caption">({org.ratingCount})</Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radii.control,
    backgroundColor: colors.inset,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1, columnGap: 6, rowGap: 2 },
  name: { flexShrink: 1 },
});
