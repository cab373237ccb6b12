import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { useRefreshControl } from './Screen';
import { EmptyState, QueryView } from './states';

function Separator() {
  return <View style={styles.separator} />;
}

/**
 * The items of a `usePagedQuery`, in all their states. `empty` holds the props of an `EmptyState`, and
 * `header` scrolls with the items.
 */
export function PagedList({ query, renderItem, getKey = (item) => item.id, header, empty, skeleton }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView query={query} skeleton={skeleton}>
      {() => (
        <FlashList
          data={query.items}
          renderItem={({ item }) => renderItem(item)}
          keyExtractor={getKey}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <ActivityIndicator color={colors.secondary} style={styles.spinner} />
            ) : null
          }
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          // Otherwise a new first item arrives above the top edge, out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.xl }}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: 10 },
  spinner: { padding: spacing.lg },
});
