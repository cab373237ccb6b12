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

/** @typedef {import('../api/generated/client').OrgSummary} OrgSummary */

/** @param {{ org: OrgSummary }} props */
function Rating({ org }) {
  const { t } = useTranslation();
  const average = org.ratingAvg.toFixed(1);
  return (
    <Row gap="xs" role="img" aria-label={t('common.rating', { average, count: org.ratingCount })}>
      <Icon name="star" size={13} color="star" />
      <Text variant="caption" weight="bold" color="ink">
        {average}
      </Text>
      <Text variant="caption">({org.ratingCount})</Text>
    </Row>
  );
}

/**
 * An org's name with its verification, rating and `note`. With `isProminent` those go under the name, which
 * takes up to `lineCount` lines.
 * @param {{ org: OrgSummary, isProminent?: boolean, lineCount?: number, note?: string }} props
 */
export function OrgLabel({ org, isProminent, lineCount = isProminent ? 2 : 1, note }) {
  const { t } = useTranslation();
  const isVerified = org.verifyStatus === 'verified';
  const verifiedLabel = t('status.verification.verified');
  // A shield with no rating stays beside a one-line name, and gets its word under a prominent one.
  const isShieldAlone = isVerified && org.ratingCount === 0;
  const caption = note ?? (isProminent && isShieldAlone ? verifiedLabel : null);
  return (
    <View
      style={[styles.label, !isProminent && styles.line, !isProminent && !isShieldAlone && styles.wrapping]}
    >
      <Text
        variant={isProminent ? 'body' : 'caption'}
        weight={isProminent ? 'semibold' : 'medium'}
        color="ink"
        numberOfLines={lineCount}
        style={styles.label}
      >
        {org.name}
      </Text>
      <Row isWrapping style={styles.details}>
        {isVerified ? (
          <View role="img" aria-label={verifiedLabel}>
            <Icon name="shield-checkmark" size={15} color="accent" />
          </View>
        ) : (
          <Tag label={t('status.verification.unverified')} />
        )}
        {org.ratingCount > 0 && <Rating org={org} />}
        {caption && <Text variant="caption">{caption}</Text>}
      </Row>
    </View>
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
  line: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  details: { columnGap: 6, rowGap: 2 },
});
