import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  ScreenScroll,
  useAppNavigation,
} from '../../shared/ui';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon={CircleAlert}
          tone="destructive"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
          {navigation.canGoBack() && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

/** Keeps a crash to its own screen, and shows a way on from it. */
export class CrashBoundary extends Component<
  PropsWithChildren,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
