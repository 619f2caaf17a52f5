import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from './ConnectionBanner';

/** The gutters of a screen's content, which stays a readable column on a tablet. */
export const CONTENT_COLUMN = 'w-full max-w-3xl self-center px-6';

interface Props extends PropsWithChildren {
  /** A screen with a header also gets the connection banner, under it. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isAiUnavailable?: boolean;
}

/** The frame of every screen. It keeps content clear of the system's bars and the keyboard. */
export function Screen({
  header,
  footer,
  isAiUnavailable = false,
  children,
}: Props): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabBar ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      className="flex-1 bg-background"
    >
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        {header}
        {header ? <ConnectionBanner isAiUnavailable={isAiUnavailable} /> : null}
        <View className="flex-1">{children}</View>
        <View
          className={footer ? 'border-t border-border bg-card' : ''}
          style={{ paddingBottom }}
        >
          {footer ? (
            <View className={`${CONTENT_COLUMN} gap-3 py-3`}>{footer}</View>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen's content when it is not a long list. */
export function ScreenScroll({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={`${CONTENT_COLUMN} grow gap-3 pb-6 pt-1`}
    >
      {children}
    </ScrollView>
  );
}
