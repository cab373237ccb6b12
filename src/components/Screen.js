import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, TOUCH_TARGET } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { Column, Row } from './layout';

export function BackButton({ isPlain = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      isPlain={isPlain}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The frame of a screen on the stack: a back button, a centred title and optional `actions`. */
export function Screen({ title, subtitle, actions, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.bar}>
        <BackButton />
        <Column isFlexible align="center">
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap="xs" style={styles.barActions}>
          {actions}
        </Row>
      </Row>
      {children}
    </View>
  );
}

/** The frame of a tab: a small `eyebrow` over a heavy title, and optional `actions`. */
export function TabScreen({ eyebrow, title, actions, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.tabHeader}>
        <Column isFlexible>
          <Text variant="label" numberOfLines={1}>
            {eyebrow}
          </Text>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      {children}
    </View>
  );
}

/** The pull-to-refresh control for `onRefresh`. It spins for a pull only, and not for background refetches. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }
  return onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
}

/** A screen's scrolling content, with the standard margins and gaps. */
export function Body({ onRefresh, children }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + spacing.xl }]}
    >
      {children}
    </ScrollView>
  );
}

/** Controls that stay above a list. */
export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

/** The main actions, within reach of the thumb. `isInTab` omits the inset that the tab bar already has. */
export function Footer({ isInTab, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: (isInTab ? 0 : insets.bottom) + spacing.md }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  bar: { minHeight: 56, padding: spacing.xs },
  barActions: { minWidth: TOUCH_TARGET },
  tabHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
