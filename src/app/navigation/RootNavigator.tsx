import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SESSION } from '../../shared/application/tokens';
import { useObserved, usePalette, useService } from '../../shared/ui';
import { AccountProvider } from '../providers/AccountProvider';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

export function RootNavigator(): ReactElement {
  const session = useObserved(useService(SESSION), state => state.session);
  const { accent, background, card, foreground, border, destructive } =
    usePalette();
  const colors = {
    primary: accent,
    background,
    card,
    text: foreground,
    border,
    notification: destructive,
  };

  return (
    <View className="flex-1 bg-background">
      <NavigationContainer
        key={session?.token}
        theme={{ ...DefaultTheme, colors }}
      >
        {session ? (
          <AccountProvider session={session}>
            <SignedInStack />
          </AccountProvider>
        ) : (
          <SignedOutStack />
        )}
      </NavigationContainer>
    </View>
  );
}
