import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError, isRefusal } from '../api/errors';
import { formatMoment } from '../lib/dates';
import { useIsOnline } from '../query/connectivity';
import { colors, radii, spacing, TOUCH_TARGET } from '../theme';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Notice } from './Notice';
import { Toolbar } from './Screen';
import { Text } from './Text';
import { Card, Column, Row } from './layout';

/** Says why there is nothing to show, and offers the next step as `action`: the props of a `Button`. */
export function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <Column gap="sm" align="center" style={styles.empty}>
      <IconTile name={icon} tone={tone} size={56} />
      <Text variant="heading" align="center" style={styles.emptyTitle}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      <Column gap="sm" style={styles.emptyActions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

/** A refused permission: what it is for, the way to Settings, and a `fallback` action. */
export function PermissionState({ icon, title, message, fallback }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} tone="warning" title={title} message={message} action={fallback}>
      <Button variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
    </EmptyState>
  );
}

/** `hasBanner` stands for a map or a headline card, and `hasTiles` for four figures. */
export function Skeleton({ cardCount = 3, hasBanner, hasTiles }) {
  const { t } = useTranslation();
  const renderCard = (key, style) => (
    <Card key={key} style={style}>
      <View style={[styles.bone, { width: '55%' }]} />
      <View style={[styles.bone, { width: '85%' }]} />
      <View style={[styles.bone, { width: '35%' }]} />
    </Card>
  );
  return (
    <Column gap="md" role="progressbar" aria-label={t('common.loading')}>
      {hasBanner && <View style={[styles.bone, styles.banner]} />}
      {hasTiles &&
        ['top', 'bottom'].map((key) => (
          <Row key={key} gap="md">
            {[0, 1].map((index) => renderCard(index, styles.tile))}
          </Row>
        ))}
      {Array.from({ length: cardCount }, (_, index) => renderCard(index))}
    </Column>
  );
}

export function FormSkeleton() {
  const { t } = useTranslation();
  return (
    <Column gap="lg" role="progressbar" aria-label={t('common.loading')}>
      {['40%', '30%', '45%', '35%'].map((width) => (
        <Column key={width} gap="sm">
          <View style={[styles.bone, { width }]} />
          <Card style={styles.control} />
        </Column>
      ))}
    </Column>
  );
}

function ErrorState({ query }) {
  const { t } = useTranslation();
  const isOffline = query.error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={describeError(query.error)}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        isPending: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}

function StaleNotice({ query }) {
  const { t } = useTranslation();
  const isOffline = !query.error || query.error.code === 'offline';
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={t(isOffline ? 'common.lastUpdated' : 'common.refreshFailed', {
        time: formatMoment(query.dataUpdatedAt),
      })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

/**
 * Renders a query's state: `skeleton` while loading, the error with Retry, or `children(data)`, under
 * "Last updated" when the data is cached. `isInline` is for use inside a `Body`. `isFreshRequired` waits out
 * a refetch in progress, for a form that takes its first values from the data.
 */
export function QueryView({
  query,
  isInline,
  hasStaleNotice = !isInline,
  isFreshRequired,
  skeleton = isFreshRequired ? <FormSkeleton /> : <Skeleton />,
  children,
}) {
  const Margins = isInline ? View : Toolbar;
  const isOnline = useIsOnline();
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !query.isFetching) setHasSettled(true);
  const renderPlaceholder = (content) => (
    <View style={!isInline && styles.placeholder}>
      <Margins>{content}</Margins>
    </View>
  );
  if (isFreshRequired && !hasSettled && query.isFetching) return renderPlaceholder(skeleton);

  const hasLostAccess = query.isError && isRefusal(query.error);
  if (query.data === undefined || hasLostAccess)
    return renderPlaceholder(query.isError ? <ErrorState query={query} /> : skeleton);
  return (
    <>
      {hasStaleNotice && (!isOnline || query.isRefetchError) && (
        <Margins>
          <StaleNotice query={query} />
        </Margins>
      )}
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  emptyTitle: { marginTop: spacing.sm },
  emptyActions: { minWidth: 200, marginTop: spacing.sm },
  placeholder: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  tile: { flex: 1 },
  bone: { height: 16, borderRadius: radii.tag, backgroundColor: colors.border },
  banner: { height: 150, borderRadius: radii.card },
  control: { height: TOUCH_TARGET, borderRadius: radii.control },
});
