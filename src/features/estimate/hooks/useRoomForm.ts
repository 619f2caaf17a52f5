import { ROOM_NAMES, type Room, type RoomType } from '@aplomb/core';
import { useMemo, useState } from 'react';
import {
  useCheckedForm,
  useFormatter,
  useProjectRecords,
  type CheckedForm,
} from '../../../shared/ui';
import {
  freeZoneName,
  typedRoomSchema,
  type CheckedRoom,
  type SizeMode,
  type TypedRoom,
} from '../domain/typedRoom';

const BLANK_ROOM: TypedRoom = {
  name: '',
  areaM2: '',
  lengthM: '',
  widthM: '',
  heightM: '',
};

export interface RoomForm extends CheckedForm<TypedRoom, CheckedRoom> {
  roomType: RoomType;
  setRoomType: (roomType: RoomType) => void;
  sizeMode: SizeMode;
  setSizeMode: (mode: SizeMode) => void;
  /** The name that the room gets if none is typed. */
  defaultName: string;
  /** The room as it would be added, while its fields can be read. */
  room?: Room;
}

export function useRoomForm(): RoomForm {
  const format = useFormatter();
  const zones = useProjectRecords('zone');
  const [roomType, setRoomType] = useState<RoomType>('bathroom');
  const [sizeMode, setSizeMode] = useState<SizeMode>('area');
  const schema = useMemo(
    () => typedRoomSchema(sizeMode, format),
    [sizeMode, format],
  );
  const form = useCheckedForm(schema, BLANK_ROOM);
  const checked = schema.safeParse(form.watch()).data;
  const usualName = ROOM_NAMES[roomType][format.language];

  return {
    ...form,
    roomType,
    setRoomType,
    sizeMode,
    setSizeMode,
    defaultName: freeZoneName(usualName, zones),
    room: checked && {
      ...checked,
      roomType,
      name: freeZoneName(checked.name ?? usualName, zones),
    },
  };
}
