import { TOASTS, type Toast } from '../toasts';
import { useService } from './useService';

export function useToast(): (toast: Toast) => void {
  const toasts = useService(TOASTS);
  return toast => toasts.setState({ toast });
}
