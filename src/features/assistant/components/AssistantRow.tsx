import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconRow,
  useAppNavigation,
  useOpenProject,
  useProjectRecords,
} from '../../../shared/ui';
import { waitingProposals } from '../domain/thread';

/** The way into the chat from the project's screen. */
export function AssistantRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const messages = useProjectRecords('chatMessage');
  const waitingCount = messages.flatMap(waitingProposals).length;
  const invitation = t(
    messages.length > 0 ? 'assistant.continue' : 'assistant.start',
  );
  return (
    <IconRow
      icon={MessageCircle}
      title={t('assistant.title')}
      detail={
        waitingCount > 0
          ? t('assistant.waiting', { count: waitingCount })
          : invitation
      }
      onPress={() =>
        navigation.navigate('Assistant', { projectId: project.id })
      }
    />
  );
}
