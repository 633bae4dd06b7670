import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/states';
import { i18n } from '@/lib/i18n';

/** A screen that fails to draw gives way to a message and a fresh start, not to a closed app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    const action = {
      label: i18n.t('common.retry'),
      onPress: () => this.setState({ crashed: false }),
    };
    return (
      <View className="flex-1 justify-center bg-bg">
        <EmptyState icon="alert-circle-outline" title={i18n.t('common.failed')} action={action} />
      </View>
    );
  }
}
