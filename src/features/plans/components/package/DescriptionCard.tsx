import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  useIsConnected,
} from '../../../../shared/ui';
import { statusOf, type PackageStatus } from '../../domain/progress';
import type { PackageViewModel } from '../../hooks/usePackageScreen';
import { RichText } from './RichText';
import { failureMessage } from '../failureMessage';

/** The description, under what there is to say of its state. */
export function DescriptionCard({
  screen,
}: {
  screen: PackageViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { workPackage, writing, askToRewrite } = screen;
  const { id, description, failure, unreadableCount } = workPackage;
  const status = statusOf(workPackage);
  const offer = (label: string): ComponentProps<typeof Notice>['action'] =>
    isConnected ? { label, onPress: askToRewrite } : undefined;

  const notices: Partial<Record<PackageStatus, ComponentProps<typeof Notice>>> =
    {
      proposed: {
        tone: 'muted',
        icon: Info,
        message: t('errors.not_approved'),
      },
      unwritten: {
        tone: 'accent',
        icon: Info,
        message: t('plans.status.unwritten'),
        action: offer(t('plans.package.write')),
      },
      waiting: {
        tone: 'accent',
        icon: Clock,
        message: t(
          writing.currentId === id
            ? 'plans.status.writing'
            : 'plans.status.waiting',
        ),
      },
      failed: {
        tone: 'destructive',
        message: failureMessage(failure, t),
        action: offer(t('common.retry')),
      },
      outdated: {
        message: t('plans.status.outdated'),
        action: offer(t('plans.package.rewrite')),
      },
    };
  const notice = notices[status];

  return (
    <View className="gap-3 pb-3">
      {notice && <Notice {...notice} />}
      <ErrorNotice error={writing.error} onRetry={writing.resume} />
      {description ? (
        <Card className="p-4">
          <RichText markdown={description} />
          {status === 'written' && (
            <View className="-mb-2 self-end">
              <Button
                variant="link"
                size="sm"
                label={t('plans.package.rewrite')}
                isDisabled={!isConnected}
                onPress={askToRewrite}
              />
            </View>
          )}
        </Card>
      ) : null}
      {unreadableCount ? (
        <Notice
          message={t('common.unreadableItems', { count: unreadableCount })}
        />
      ) : null}
    </View>
  );
}
