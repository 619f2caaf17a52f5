import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ButtonRow,
  IconButton,
  useScreenFit,
} from '../../../shared/ui';
import { useExporter } from '../hooks/useExporter';
import { ExportSheet } from './ExportSheet';
import { ExportStatus } from './ExportStatus';

interface Props {
  /** Shown above the buttons or, on a short screen, beside them. */
  totals: ReactNode;
}

/** Export offers each file, and Share sends the PDF in one tap. */
export function ExportButtons({ totals }: Props): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useScreenFit();
  const exporter = useExporter();
  const [isChoosing, setIsChoosing] = useState(false);
  const isDisabled = !exporter.isConnected || exporter.running !== undefined;
  const choosing = {
    icon: Download,
    label: t('export.title'),
    isDisabled,
    onPress: () => setIsChoosing(true),
  };
  const sharing = {
    icon: Share,
    label: t('export.share'),
    isDisabled,
    onPress: () => exporter.start({ document: 'estimate', format: 'pdf' }),
  };

  return (
    <>
      <ExportStatus exporter={exporter} />
      {isShort ? (
        <View className="-my-1.5 -mr-3 flex-row items-center gap-2">
          <View className="flex-1">{totals}</View>
          <View>
            <IconButton {...choosing} />
            <IconButton {...sharing} tone="onPrimary" />
          </View>
        </View>
      ) : (
        <>
          {totals}
          <ButtonRow>
            <Button {...choosing} variant="secondary" />
            <Button {...sharing} />
          </ButtonRow>
        </>
      )}
      {isChoosing && <ExportSheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
