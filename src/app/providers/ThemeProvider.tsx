import { colorScheme } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { PREFERENCES } from '../../shared/application/tokens';
import { useObserved, useService } from '../../shared/ui';
import { SCHEME_VARIABLES, SchemeContext } from '../../shared/ui/theme/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useObserved(
    useService(PREFERENCES),
    preferences => preferences.appearance,
  );
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Makes the keyboard and the system's pickers follow the choice too.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1" style={SCHEME_VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
