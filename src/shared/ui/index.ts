export { cacheKeys } from './cacheKeys';
export { AmountRow } from './components/AmountRow';
export { Button } from './components/Button';
export { ButtonRow } from './components/ButtonRow';
export { Card, PressableCard } from './components/Card';
export { Chip } from './components/Chip';
export { ChoiceSheet } from './components/ChoiceSheet';
export { ConfirmSheet } from './components/ConfirmSheet';
export { EmptyState } from './components/EmptyState';
export { FieldRow } from './components/FieldRow';
export { BackHeader, TabHeader } from './components/Header';
export { Icon, Spinner } from './components/Icon';
export { IconButton } from './components/IconButton';
export { IconRow, IconTile } from './components/IconRow';
export { LiveText } from './components/LiveText';
export { LoadingState, type Loading } from './components/LoadingState';
export { Logo } from './components/Logo';
export { ErrorNotice, Notice } from './components/Notice';
export { Pill } from './components/Pill';
export { CONTENT_COLUMN, Screen, ScreenScroll } from './components/Screen';
export { SearchField } from './components/SearchField';
export { Segmented, type Choice } from './components/Segmented';
export { SelectField } from './components/SelectField';
export { Sheet } from './components/Sheet';
export { Snackbar } from './components/Snackbar';
export { Amount, Caption, Text } from './components/Text';
export { InputBox, TextField } from './components/TextField';
export { errorMessage, SHOWN_INLINE } from './errorMessage';
export { numberField, optionalTextField } from './forms/fields';
export { FormField } from './forms/FormField';
export { FormSheet } from './forms/FormSheet';
export { LeaveGuard } from './forms/LeaveGuard';
export { useCheckedForm, type CheckedForm } from './forms/useCheckedForm';
export { useIsConnected } from './hooks/useConnection';
export { useFormatter } from './hooks/useFormatter';
export { useObserved } from './hooks/useObserved';
export {
  useEstimateParts,
  useOpenProject,
  useProjectRecords,
} from './hooks/useOpenProject';
export { usePullToRefresh, type PullToRefresh } from './hooks/usePullToRefresh';
export { useDigests, useScopeRecords } from './hooks/useRecords';
export { useScreenFit } from './hooks/useScreenFit';
export { useService } from './hooks/useService';
export { useSignedInUser } from './hooks/useSignedInUser';
export { useToast } from './hooks/useToast';
export { joinDetails } from './joinDetails';
export {
  useAppNavigation,
  type ChatSeed,
  type Routes,
  type ScreenProps,
} from './routes';
export { usePalette } from './theme/theme';
export type { Tone } from './theme/tones';
