import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Snackbar, useObserved, useService } from '../../shared/ui';
import { TOASTS } from '../../shared/ui/toasts';

const SHOWN_FOR_MS = 6_000;
const HEADER_HEIGHT = 60;

/** Shows the latest toast under the header, where it covers neither totals nor a keyboard. */
export function ToastHost(): ReactElement | null {
  const toasts = useService(TOASTS);
  const toast = useObserved(toasts, state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timer =
      toast &&
      setTimeout(() => toasts.setState({ toast: undefined }), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) {
    return null;
  }
  const act = (): void => {
    toasts.setState({ toast: undefined });
    toast.action?.onPress();
  };
  return (
    <View
      className="absolute left-4 right-4"
      style={{ top: insets.top + HEADER_HEIGHT }}
    >
      <Snackbar
        message={toast.message}
        action={toast.action && { label: toast.action.label, onPress: act }}
      />
    </View>
  );
}
