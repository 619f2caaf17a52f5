import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage } from '../errorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Icon';

export interface Loading {
  error: unknown;
  refetch: () => unknown;
}

/** Stands in for a query's data until it is there: a spinner, or the failure with Retry. */
export function LoadingState({ query }: { query: Loading }): ReactElement {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <View
        accessible
        aria-label={t('common.loading')}
        className="grow items-center justify-center py-8"
      >
        <Spinner />
      </View>
    );
  }
  return (
    <View className="grow px-6">
      <EmptyState
        icon={CircleAlert}
        tone="destructive"
        title={t('common.couldNotLoad')}
        message={errorMessage(query.error, t)}
      >
        <Button label={t('common.retry')} onPress={query.refetch} />
      </EmptyState>
    </View>
  );
}
