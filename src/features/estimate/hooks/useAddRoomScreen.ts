import {
  draftRoom,
  sumLines,
  type PricingContext,
  type Quality,
  type TemplateLine,
  type WorkScope,
} from '@aplomb/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomId } from 'uuid';
import {
  useAppNavigation,
  useOpenProject,
  useProjectRecords,
  useService,
} from '../../../shared/ui';
import { perQuality } from '../../prices';
import { AddRoomUseCase } from '../application/AddRoomUseCase';
import { DeleteGroupUseCase } from '../application/DeleteGroupUseCase';
import { sharedQuality } from '../domain/sharedQuality';
import { useRoomForm, type RoomForm } from './useRoomForm';
import { useUndoToast } from './useUndoToast';

interface AddRoomViewModel {
  form: RoomForm;
  scope: WorkScope;
  setScope: (scope: WorkScope) => void;
  quality: Quality;
  setQuality: (quality: Quality) => void;
  offers: TemplateLine[];
  toggle: (offer: TemplateLine) => void;
  tickedCount: number;
  /** Absent while the room's size cannot be read. */
  subtotalAt?: Record<Quality, number>;
  hasUnsavedInput: boolean;
  add: () => void;
}

export function useAddRoomScreen(context: PricingContext): AddRoomViewModel {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const projectQuality = sharedQuality(useProjectRecords('lineItem'));
  const addRoom = useService(AddRoomUseCase);
  const deleteGroup = useService(DeleteGroupUseCase);
  const offerUndo = useUndoToast();
  const form = useRoomForm();
  const [scope, setScope] = useState<WorkScope>('renovate');
  const [quality, setQuality] = useState(projectQuality ?? 'standard');
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [zoneId] = useState(() => randomId());
  const [isAdded, setIsAdded] = useState(false);

  // Leaves after the render that lifts the guard on unsaved input.
  useEffect(() => {
    if (isAdded) {
      navigation.goBack();
    }
  }, [navigation, isAdded]);

  const { room, roomType } = form;
  const tickKey = ({ line }: TemplateLine): string =>
    `${roomType}/${scope}/${line.serviceCode}`;
  const offers = draftRoom(room ?? { roomType }, scope, quality, context).map(
    offer => ({ ...offer, isTicked: ticks[tickKey(offer)] ?? offer.isTicked }),
  );
  const lines = offers.filter(offer => offer.isTicked).map(({ line }) => line);

  async function add(): Promise<void> {
    if (room) {
      const newRoom = { zoneId, room, lines };
      await addRoom.execute(project.id, newRoom, context.language);
      offerUndo(t('estimate.room.added', { name: room.name }), () =>
        deleteGroup.execute(project.id, zoneId),
      );
      setIsAdded(true);
    }
  }

  return {
    form,
    scope,
    setScope,
    quality,
    setQuality,
    offers,
    toggle: offer => setTicks({ ...ticks, [tickKey(offer)]: !offer.isTicked }),
    tickedCount: lines.length,
    subtotalAt:
      room &&
      perQuality(level =>
        sumLines(lines.map(line => ({ ...line, quality: level }))),
      ),
    hasUnsavedInput:
      !isAdded && (form.isDirty || Object.keys(ticks).length > 0),
    add: form.submitWith(add),
  };
}
