import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { FullScreenMessage } from '../layout/FullScreenMessage';

type ErrorBoundaryProps = PropsWithChildren<{ onError(error: unknown): void }>;

/** Trying again mounts `children` anew. The store lives above the boundary and keeps its records. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  useAnnouncement(t('settings.crash.title'));
  return (
    <FullScreenMessage
      icon={LifeBuoy}
      tone="warning"
      title={t('settings.crash.title')}
      message={t('settings.crash.message')}
      action={{ label: t('ui.tryAgain'), onPress: onRetry }}
    />
  );
}
