import { Component, type ReactNode } from 'react';
import { t } from '../../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="bandage-outline"
        title={t('common.crash.title')}
        body={t('common.crash.body')}
      >
        <Button label={t('common.retry')} onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
