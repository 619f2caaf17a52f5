import {
  ROOM_NAMES,
  ROOM_TYPES,
  TYPICAL_AREAS_M2,
  TYPICAL_HEIGHT_M,
  type RoomSize,
} from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Chip,
  FieldRow,
  FormField,
  Segmented,
  Text,
  useFormatter,
  useOpenProject,
} from '../../../../shared/ui';
import { SIZE_MODES } from '../../domain/typedRoom';
import type { RoomForm } from '../../hooks/useRoomForm';

export function RoomFields({ form }: { form: RoomForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormatter();
  const { surfaceM2 } = useOpenProject();
  const { control, roomType } = form;
  const assumedArea =
    roomType === 'home' && surfaceM2 ? surfaceM2 : TYPICAL_AREAS_M2[roomType];

  function sizeField(name: keyof RoomSize, assumed?: number): ReactElement {
    const unit = name === 'areaM2' ? 'm2' : 'm';
    return (
      <FormField
        key={name}
        control={control}
        name={name}
        label={t(`estimate.room.${name}`)}
        placeholder={format.forInput(
          assumed && format.convert.shownQuantity(assumed, unit),
        )}
        suffix={format.unit(unit)}
        inputMode="decimal"
      />
    );
  }

  const heightField = sizeField('heightM', TYPICAL_HEIGHT_M);
  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('estimate.room.type')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-6 grow-0"
        contentContainerClassName="gap-2 px-6"
      >
        {ROOM_TYPES.map(type => (
          <Chip
            key={type}
            label={ROOM_NAMES[type][format.language]}
            isSelected={type === roomType}
            onPress={() => form.setRoomType(type)}
          />
        ))}
      </ScrollView>
      <FormField
        control={control}
        name="name"
        label={t('estimate.room.name')}
        placeholder={form.defaultName}
      />
      <Segmented
        label={t('estimate.room.size')}
        choices={SIZE_MODES.map(value => ({
          value,
          label: t(`estimate.room.sizeModes.${value}`),
        }))}
        selected={form.sizeMode}
        onSelect={form.setSizeMode}
      />
      {form.sizeMode === 'area' ? (
        <FieldRow>
          {sizeField('areaM2', assumedArea)}
          {heightField}
        </FieldRow>
      ) : (
        <>
          <FieldRow>
            {sizeField('lengthM')}
            {sizeField('widthM')}
          </FieldRow>
          {heightField}
        </>
      )}
      <Text size="xs" tone="muted">
        {t('estimate.room.assumed')}
      </Text>
    </>
  );
}
