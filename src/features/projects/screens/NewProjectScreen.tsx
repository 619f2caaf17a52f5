import type { LucideIcon } from 'lucide-react-native';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHeader,
  Caption,
  ErrorNotice,
  IconRow,
  LeaveGuard,
  Pill,
  Screen,
  ScreenScroll,
} from '../../../shared/ui';
import { ProjectFormFields } from '../components/ProjectFormFields';
import type { Mode } from '../domain/modes';
import { useNewProjectScreen } from '../hooks/useNewProjectScreen';

const MODE_ICONS: Record<Mode, LucideIcon> = {
  Assistant: MessageCircle,
  Certificate: Leaf,
  Visualize: WandSparkles,
  Plans: DraftingCompass,
};

export function NewProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, hasUnsavedInput, modes } = useNewProjectScreen();
  return (
    <Screen header={<BackHeader title={t('projects.new')} />}>
      <ScreenScroll>
        <ProjectFormFields form={form} />
        <ErrorNotice error={form.submitError} />
        <Caption className="mt-2">{t('projects.startWith')}</Caption>
        {modes.map(({ mode, isSuggested, start }) => (
          <IconRow
            key={mode}
            icon={MODE_ICONS[mode]}
            title={t(`projects.modes.${mode}.title`)}
            detail={t(`projects.modes.${mode}.detail`)}
            trailing={
              isSuggested ? (
                <Pill tone="accent" label={t('projects.suggested')} />
              ) : undefined
            }
            onPress={start}
          />
        ))}
      </ScreenScroll>
      <LeaveGuard hasUnsavedInput={hasUnsavedInput} />
    </Screen>
  );
}
