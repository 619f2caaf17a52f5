import {
  lineageAmong,
  type LookChange,
  type Rendering,
  type RoomType,
} from '@aplomb/core';
import type { PickedFile } from '../../../shared/application/ports/PickedFile';
import type { RecordRepository } from '../../../shared/application/ports/RecordRepository';
import type { UserFiles } from '../../../shared/application/ports/UserFiles';

export interface NewRoom {
  photo: PickedFile;
  roomType: RoomType;
}

/** Stores a version before the server hears of it, so that neither a failure nor a restart loses the photo or the words. */
export class AddVersionUseCase {
  constructor(
    private readonly records: RecordRepository,
    private readonly files: UserFiles,
  ) {}

  async execute(
    projectId: string,
    start: NewRoom | Rendering,
    change: LookChange,
  ): Promise<Rendering> {
    const photoKey =
      'photo' in start
        ? await this.files.attach(projectId, start.photo)
        : start.sourcePhotoKey;
    const parentId = 'photo' in start ? undefined : start.id;
    return this.records.edit(projectId, editor =>
      editor.add('rendering', {
        ...change,
        ...lineageAmong(editor.list('rendering'), photoKey, parentId),
        roomType: start.roomType,
        status: 'unsent',
        createdAt: new Date(editor.now).toISOString(),
      }),
    );
  }
}
