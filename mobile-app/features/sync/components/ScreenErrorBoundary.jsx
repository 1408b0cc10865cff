import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';

function CrashedScreen({ onRetry }) {
  const { t } = useTranslation('sync');
  return (
    <Screen title={t('common:appName')}>
      <EmptyState
        role="alert"
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces a screen that throws, and leaves navigation and every other screen working. */
export class ScreenErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashedScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
