import type { WorkPackage } from '@aplomb/core';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  Button,
  Icon,
  Spinner,
  Text,
  useIsConnected,
  type Tone,
} from '../../../../shared/ui';
import { statusOf, type PackageStatus } from '../../domain/progress';
import { failureMessage } from '../failureMessage';

const MARKS: Record<PackageStatus, { icon: LucideIcon; tone: Tone }> = {
  proposed: { icon: CircleDashed, tone: 'muted' },
  unwritten: { icon: CircleDashed, tone: 'muted' },
  waiting: { icon: Clock, tone: 'muted' },
  failed: { icon: CircleAlert, tone: 'destructive' },
  outdated: { icon: TriangleAlert, tone: 'warning' },
  written: { icon: CircleCheck, tone: 'success' },
};

interface Props {
  workPackage: WorkPackage;
  itemCount: number;
  isBeingWritten: boolean;
  onOpen: (packageId: string) => void;
  onRetry: (packages: WorkPackage[]) => void;
}

function Row({
  workPackage,
  itemCount,
  isBeingWritten,
  onOpen,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { id, name, failure, unreadableCount } = workPackage;
  const status = statusOf(workPackage);
  const detail =
    status === 'failed'
      ? failureMessage(failure, t)
      : t(`plans.status.${isBeingWritten ? 'writing' : status}`, {
          count: itemCount,
        });

  return (
    <View className="flex-row items-center gap-2 pr-3">
      <Pressable
        role="button"
        onPress={() => onOpen(id)}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-60"
      >
        {isBeingWritten ? <Spinner /> : <Icon {...MARKS[status]} />}
        <View className="flex-1">
          <Text>{name}</Text>
          <Text
            size="xs"
            tone={status === 'written' ? 'muted' : MARKS[status].tone}
          >
            {detail}
          </Text>
          {status === 'written' && unreadableCount ? (
            <Text size="xs" tone="warning">
              {t('common.unreadableItems', { count: unreadableCount })}
            </Text>
          ) : null}
        </View>
        {status !== 'failed' && <Icon icon={ChevronRight} tone="muted" />}
      </Pressable>
      {status === 'failed' && (
        <Button
          variant="link"
          size="sm"
          label={t('common.retry')}
          spokenLabel={t('plans.descriptions.retry', { name })}
          isDisabled={!isConnected}
          onPress={() => onRetry([workPackage])}
        />
      )}
    </View>
  );
}

export const ProgressRow = memo(Row);
