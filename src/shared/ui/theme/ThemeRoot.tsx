import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SCHEME_VARIABLES, SchemeContext } from './theme';

/** Gives the colour classes their values. Each native window needs one: the app, and every modal. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  return (
    <View
      className="flex-1"
      style={SCHEME_VARIABLES[useContext(SchemeContext)]}
    >
      {children}
    </View>
  );
}
