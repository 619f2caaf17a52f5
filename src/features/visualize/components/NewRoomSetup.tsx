import { ROOM_NAMES, ROOM_TYPES } from '@aplomb/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button, SelectField, useFormatter } from '../../../shared/ui';
import type { NewRoom } from '../application/AddVersionUseCase';
import { PictureFrame } from './PictureFrame';

export function NewRoomSetup({
  room,
  onChange,
}: {
  room: NewRoom;
  onChange: (room?: NewRoom) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const choices = ROOM_TYPES.filter(type => type !== 'home').map(value => ({
    value,
    label: ROOM_NAMES[value][language],
  }));
  return (
    <>
      <PictureFrame>
        <Image
          accessible
          aria-label={t('visualize.original')}
          source={{ uri: room.photo.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </PictureFrame>
      <SelectField
        label={t('visualize.room')}
        choices={choices}
        selected={room.roomType}
        onSelect={roomType => onChange({ ...room, roomType })}
      />
      <Button
        variant="link"
        label={t('visualize.removePhoto')}
        onPress={() => onChange(undefined)}
      />
    </>
  );
}
