import i18next from 'i18next';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDevice } from '../device/currentDevice';
import { EmptyState } from './states';

/** Reports a rendering error and offers to start over, in place of a blank screen. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    getDevice().reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.centered}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18next.t('common.crashTitle')}
          message={i18next.t('common.crashMessage')}
          action={{ label: i18next.t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  centered: { flex: 1, justifyContent: 'center' },
});
