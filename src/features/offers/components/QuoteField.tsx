import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Notice, Text } from '../../../shared/ui';
import { PhotoSheet, useDocumentChooser } from '../../../shared/ui/files';
import type { QuoteChoice } from '../application/SaveOfferUseCase';

interface Props {
  fileName?: string;
  onChoose: (quote: QuoteChoice) => void;
}

export function QuoteField({ fileName, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const documents = useDocumentChooser({
    accept: 'pdfOrImage',
    onPicked: ([file]) => onChoose(file),
  });
  return (
    <View className="gap-1.5">
      <Text size="sm" weight="medium">
        {t('offers.form.quote')}
      </Text>
      {fileName ? (
        <Notice
          tone="default"
          icon={Paperclip}
          message={fileName}
          action={{
            label: t('offers.form.removeQuote'),
            onPress: () => onChoose('removed'),
          }}
        />
      ) : (
        <ButtonRow>
          <Button
            variant="dashed"
            icon={FileText}
            label={t('offers.form.pdf')}
            isBusy={documents.isChoosing}
            onPress={documents.choose}
          />
          <Button
            variant="dashed"
            icon={Camera}
            label={t('offers.form.photo')}
            onPress={() => setIsPickingPhoto(true)}
          />
        </ButtonRow>
      )}
      {documents.problem ? <Notice message={documents.problem} /> : null}
      {isPickingPhoto && (
        <PhotoSheet
          title={t('offers.form.quote')}
          onPicked={onChoose}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </View>
  );
}
