import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Screen,
  ScreenScroll,
  TabHeader,
  Text,
  useSignedInUser,
} from '../../../shared/ui';
import { SignOutButton } from '../components/SignOutButton';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useSignedInUser();
  return (
    <Screen header={<TabHeader icon={Settings} title={t('settings.title')} />}>
      <ScreenScroll>
        <Card className="p-4">
          <Text weight="semibold">{user.displayName}</Text>
          <Text size="sm" tone="muted">
            {user.email}
          </Text>
        </Card>
        <SignOutButton />
      </ScreenScroll>
    </Screen>
  );
}
