import type {
  AiClient,
  AiTask,
  ImageEdit,
} from '../../../server/src/shared/ai/AiClient';
import { ApiError } from '../../../server/src/shared/http/ApiError';

function notSetUp(): never {
  throw new ApiError('ai_unavailable', 'No model is set up.');
}

/** A model that does what the test says, and is not set up until then. */
export class ScriptedAi implements AiClient {
  tasks: AiTask[] = [];
  edits: ImageEdit[] = [];
  onTask: (task: AiTask) => unknown = notSetUp;
  onEdit: (edit: ImageEdit) => Uint8Array | Promise<Uint8Array> = notSetUp;

  async answer(task: AiTask) {
    this.tasks.push(task);
    return this.onTask(task);
  }

  async editImage(edit: ImageEdit) {
    this.edits.push(edit);
    return this.onEdit(edit);
  }

  reset() {
    Object.assign(this, new ScriptedAi());
  }
}
