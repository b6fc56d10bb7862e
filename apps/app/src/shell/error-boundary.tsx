import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { reportError } from '../api/monitoring';
import { restartApp } from '../platform/restart';
import { Column, EmptyState } from '../ui';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Column fill justify="center">
        <EmptyState
          icon={CircleAlert}
          title="Não foi possível mostrar esta tela"
          message="Sua lista continua salva neste aparelho."
          actions={[
            { label: 'Voltar ao início', onPress: () => restartApp(() => this.setState({ hasFailed: false })) },
          ]}
        />
      </Column>
    );
  }
}
