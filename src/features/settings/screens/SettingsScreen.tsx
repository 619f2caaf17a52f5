import { LANGUAGES } from '@aplomb/core';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import {
  Button,
  ChoiceSheet,
  IconRow,
  joinDetails,
  Screen,
  ScreenScroll,
  TabHeader,
  Text,
} from '../../../shared/ui';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { DisplayChoices } from '../components/DisplayChoices';
import { LegalSheet } from '../components/LegalSheet';
import { ProfileSheet } from '../components/ProfileSheet';
import { SignOutButton } from '../components/SignOutButton';
import { SupportSheet } from '../components/SupportSheet';
import { useSettingsScreen } from '../hooks/useSettingsScreen';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, preferences, sheet, prefer, openSheet, closeSheet } =
    useSettingsScreen();
  return (
    <Screen header={<TabHeader icon={Settings} title={t('settings.title')} />}>
      <ScreenScroll>
        <IconRow
          icon={User}
          title={t('settings.profile.title')}
          detail={joinDetails(
            user.displayName,
            user.company ?? t(`auth.roles.${user.role}`),
          )}
          onPress={() => openSheet('profile')}
        />
        <DisplayChoices preferences={preferences} onChange={prefer} />
        <IconRow
          icon={Languages}
          title={t('settings.language.title')}
          detail={t(`settings.language.${preferences.language}`)}
          onPress={() => openSheet('language')}
        />
        <IconRow
          icon={LifeBuoy}
          title={t('settings.support.title')}
          onPress={() => openSheet('support')}
        />
        <IconRow
          icon={Scale}
          title={t('settings.legal')}
          onPress={() => openSheet('legal')}
        />
        <SignOutButton />
        <Button
          variant="destructive"
          label={t('settings.deletion.open')}
          onPress={() => openSheet('deletion')}
        />
        <Text size="xs" tone="muted" className="text-center">
          {t('settings.version', { version })}
        </Text>
      </ScreenScroll>
      {sheet === 'profile' && <ProfileSheet user={user} onClose={closeSheet} />}
      {sheet === 'language' && (
        <ChoiceSheet
          title={t('settings.language.title')}
          choices={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          selected={preferences.language}
          onSelect={language => prefer({ language })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'support' && (
        <SupportSheet email={user.email} onClose={closeSheet} />
      )}
      {sheet === 'legal' && <LegalSheet onClose={closeSheet} />}
      {sheet === 'deletion' && (
        <DeleteAccountSheet email={user.email} onClose={closeSheet} />
      )}
    </Screen>
  );
}
