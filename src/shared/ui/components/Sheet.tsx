import X from 'lucide-react-native/icons/x';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardQuestion } from '../forms/DiscardQuestion';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SlideUp } from './SlideUp';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Makes closing ask first. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  hasUnsavedInput = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isAsking, setIsAsking] = useState(false);
  const requestClose = (): void =>
    hasUnsavedInput ? setIsAsking(true) : onClose();
  useAndroidBack(requestClose);
  const bottom = isAsking ? (
    <DiscardQuestion onDiscard={onClose} onKeep={() => setIsAsking(false)} />
  ) : (
    footer
  );

  return (
    <Overlay>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1 justify-end bg-black/50"
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          className="grow"
          style={{ minHeight: insets.top + 12 }}
        />
        <SlideUp>
          <View
            onAccessibilityEscape={requestClose}
            className="w-full max-w-xl shrink self-center rounded-t-3xl bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center pb-1 pl-6 pr-3 pt-3">
              <Text role="heading" size="lg" weight="bold" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon={X}
                tone="muted"
                label={t('common.close')}
                onPress={requestClose}
              />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-6 pb-4"
            >
              {children}
            </ScrollView>
            {bottom ? (
              <View className="gap-3 border-t border-border px-6 py-3">
                {bottom}
              </View>
            ) : null}
          </View>
        </SlideUp>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
