import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectionProblem } from '../hooks/useConnection';
import { useScreenFit } from '../hooks/useScreenFit';
import { Icon } from './Icon';
import { Text } from './Text';

/** The one banner, with the first reason that holds. */
export function ConnectionBanner({
  isAiUnavailable,
}: {
  isAiUnavailable: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isShort } = useScreenFit();
  const reason =
    useConnectionProblem() ?? (isAiUnavailable ? 'aiUnavailable' : undefined);
  if (!reason) {
    return null;
  }
  return (
    <View className="mb-2 flex-row items-center gap-2.5 bg-warning/10 px-6 py-2.5">
      <Icon
        icon={reason === 'offline' ? WifiOff : CloudOff}
        tone="warning"
        size={18}
      />
      <Text
        role="alert"
        size={isShort ? 'xs' : 'sm'}
        weight="medium"
        tone="warning"
        className="flex-1"
      >
        {t(`common.banner.${reason}`)}
      </Text>
    </View>
  );
}
