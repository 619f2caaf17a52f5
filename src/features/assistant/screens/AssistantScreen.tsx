import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  BackHeader,
  Button,
  CONTENT_COLUMN,
  Screen,
  type ScreenProps,
} from '../../../shared/ui';
import { AcceptedColumn, AcceptedStrip } from '../components/AcceptedPanel';
import { Composer } from '../components/Composer';
import { ThreadEnd } from '../components/ThreadEnd';
import { ThreadMessage } from '../components/ThreadMessage';
import { useAssistantScreen } from '../hooks/useAssistantScreen';

const TABLET_WIDTH = 720;

export function AssistantScreen({
  route,
}: ScreenProps<'Assistant'>): ReactElement {
  const { t } = useTranslation();
  const assistant = useAssistantScreen(route.params.seed);
  const isTablet = useSafeAreaFrame().width >= TABLET_WIDTH;
  const finishButton = (
    <View className="pr-2">
      <Button
        variant="link"
        label={t('assistant.finish')}
        onPress={assistant.finish}
      />
    </View>
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t('assistant.title')}
          subtitle={assistant.project.name}
          action={finishButton}
        />
      }
      footer={
        <Composer
          isDisabled={assistant.isSendingDisabled}
          onSend={assistant.send}
        />
      }
      isAiUnavailable={assistant.isAiUnavailable}
    >
      {!isTablet && <AcceptedStrip {...assistant.accepted} />}
      <View className="flex-1 flex-row">
        <FlatList
          inverted
          windowSize={5}
          data={assistant.newestFirst}
          renderItem={({ item }) => <ThreadMessage message={item} />}
          ListHeaderComponent={<ThreadEnd assistant={assistant} />}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName={`${CONTENT_COLUMN} py-1.5`}
        />
        {isTablet && <AcceptedColumn {...assistant.accepted} />}
      </View>
    </Screen>
  );
}
