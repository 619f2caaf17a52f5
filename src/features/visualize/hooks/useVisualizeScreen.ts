import type { LookChange, Rendering } from '@aplomb/core';
import { useState } from 'react';
import {
  useFormatter,
  useIsConnected,
  useOpenProject,
} from '../../../shared/ui';
import type { NewRoom } from '../application/AddVersionUseCase';
import { picturedRooms, type PicturedRoom } from '../domain/rooms';
import { useRenderings } from './useRenderings';
import { useRenderRequests, type RenderRequests } from './useRenderRequests';

export interface ShownVersion {
  room: PicturedRoom;
  version: Rendering;
}

export interface VisualizeViewModel {
  subtitle: string;
  rooms: PicturedRoom[];
  /** Absent while there is no room, or a new one is being set up. */
  shown?: ShownVersion;
  show: (renderingId: string) => void;
  newRoom?: NewRoom;
  setNewRoom: (room?: NewRoom) => void;
  requests: RenderRequests;
  isRenderingDisabled: boolean;
  /** Renders the new room, or refines the version that is shown. */
  render: (change: LookChange, onStored?: () => void) => void;
}

function versionToShow(
  rooms: PicturedRoom[],
  chosenId?: string,
): ShownVersion | undefined {
  const all = rooms.flatMap(room =>
    room.versions.map(version => ({ room, version })),
  );
  return all.find(({ version }) => version.id === chosenId) ?? all.at(-1);
}

export function useVisualizeScreen(openingId?: string): VisualizeViewModel {
  const { language } = useFormatter();
  const isConnected = useIsConnected();
  const project = useOpenProject();
  const rooms = picturedRooms(useRenderings(), language);
  const requests = useRenderRequests(project.id);
  const [chosenId, show] = useState(openingId);
  const [newRoom, setNewRoom] = useState<NewRoom>();
  const shown = newRoom ? undefined : versionToShow(rooms, chosenId);

  function render(change: LookChange, onStored?: () => void): void {
    const start = newRoom ?? shown?.version;
    if (start) {
      requests.request({
        start,
        change,
        onStored: version => {
          show(version.id);
          setNewRoom(undefined);
          onStored?.();
        },
      });
    }
  }

  return {
    subtitle: shown?.room.name ?? project.name,
    rooms,
    shown,
    show,
    newRoom,
    setNewRoom,
    requests,
    isRenderingDisabled: !isConnected || requests.isSending,
    render,
  };
}
