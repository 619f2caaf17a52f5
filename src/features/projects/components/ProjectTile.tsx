import { isToday } from 'date-fns/isToday';
import { isThisYear } from 'date-fns/isThisYear';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Amount,
  Icon,
  joinDetails,
  Pill,
  PressableCard,
  Text,
  useFormatter,
} from '../../../shared/ui';
import type { ListedProject } from '../domain/listedProjects';
import { ProjectCover } from './ProjectCover';

const STATUS_TONES = {
  draft: 'muted',
  estimating: 'accent',
  ready: 'success',
} as const;

interface Props extends ListedProject {
  onPress: (projectId: string) => void;
}

function PressableProject({
  project,
  status,
  total,
  updatedAt,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const place = joinDetails(project.city, format.surface(project.surfaceM2));
  const date = format.date(updatedAt, isThisYear(updatedAt) ? 'day' : 'short');
  return (
    <PressableCard onPress={() => onPress(project.id)}>
      <ProjectCover project={project} />
      <View className="gap-1 p-4">
        <View className="flex-row items-center gap-2">
          <Text size="lg" weight="bold" numberOfLines={2} className="flex-1">
            {project.name}
          </Text>
          <Pill
            label={t(`projects.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
        </View>
        {place ? (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={MapPin} tone="muted" size={14} />
            <Text size="sm" tone="muted" numberOfLines={1} className="flex-1">
              {place}
            </Text>
          </View>
        ) : null}
        <View className="mt-1 flex-row flex-wrap items-baseline gap-x-1.5">
          <Amount size="lg" weight="bold">
            {format.money(total)}
          </Amount>
          <Text size="xs" tone="muted" className="grow">
            {t('projects.exclVat')}
          </Text>
          <Text size="xs" tone="muted">
            {isToday(updatedAt)
              ? t('projects.updatedToday')
              : t('projects.updatedOn', { date })}
          </Text>
        </View>
      </View>
    </PressableCard>
  );
}

export const ProjectTile = memo(PressableProject);
