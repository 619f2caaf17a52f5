import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import type { AiClient, AiMessage, AiTask, ImageEdit } from './AiClient';
import { ModelRefusal, postToModel, type ModelAddress } from './postToModel';
import { parseModelJson, readAnswer } from './readAnswer';

export interface TokenUsage {
  promptTokens: number;
  generatedTokens: number;
}

export interface HttpAiOptions {
  text?: ModelAddress;
  image?: ModelAddress;
  onUsage?: (usage: TokenUsage) => void;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema]),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .nullish(),
});

const imageReplySchema = z.object({
  data: z.tuple([z.object({ b64_json: z.string().min(1) })]),
});

const THINKING = /^\s*<think>.*?<\/think>/s;
const CODE_FENCE = /^\s*```(json)?|```\s*$/g;

/** stable-diffusion.cpp takes its settings from this tag, wherever it stands in a prompt. */
const SETTINGS_TAG = /<sd_cpp_extra_args>.*?(<\/sd_cpp_extra_args>|$)/gis;

function requireAddress(address?: ModelAddress): ModelAddress {
  if (!address) {
    throw new ApiError('ai_unavailable', 'No model is set up for this.');
  }
  return address;
}

function toWireMessage({ role, text, images = [] }: AiMessage): object {
  if (images.length === 0) {
    return { role, content: text };
  }
  const pictures = images.map(image => ({
    type: 'image_url',
    image_url: {
      url: `data:image/jpeg;base64,${Buffer.from(image).toString('base64')}`,
    },
  }));
  return { role, content: [...pictures, { type: 'text', text }] };
}

function isRefusalOfImages(error: unknown, task: AiTask): boolean {
  return (
    task.messages.some(message => message.images?.length) &&
    error instanceof ModelRefusal &&
    /image|multimodal|vision/i.test(error.serverText)
  );
}

/** Speaks the protocol that llama.cpp, Ollama, vLLM and stable-diffusion.cpp have in common. */
export class HttpAiClient implements AiClient {
  constructor(private readonly options: HttpAiOptions) {}

  /** A text-only model is asked again without the pictures. */
  async answer(task: AiTask): Promise<unknown> {
    try {
      return await this.complete(task);
    } catch (error) {
      if (!isRefusalOfImages(error, task)) {
        throw error;
      }
      const messages = task.messages.map(({ role, text }) => ({ role, text }));
      return this.complete({ ...task, messages });
    }
  }

  async editImage(edit: ImageEdit): Promise<Uint8Array> {
    const address = requireAddress(this.options.image);
    const photo = new Blob([Buffer.from(edit.image)], { type: 'image/jpeg' });
    const form = new FormData();
    form.append('image', photo, 'room.jpg');
    // A space in the tag's place keeps the text around it from joining into another tag.
    form.append('prompt', edit.prompt.replace(SETTINGS_TAG, ' '));
    form.append('size', `${edit.width}x${edit.height}`);
    form.append('response_format', 'b64_json');
    if (address.model) {
      form.append('model', address.model);
    }
    const reply = await postToModel(
      address,
      '/images/edits',
      form,
      edit.signal,
    );
    const { data } = readAnswer(imageReplySchema, parseModelJson(reply));
    return Buffer.from(data[0].b64_json, 'base64');
  }

  private async complete(task: AiTask): Promise<unknown> {
    const address = requireAddress(this.options.text);
    const request = {
      model: address.model,
      messages: task.messages.map(toWireMessage),
      max_tokens: task.maxTokens,
      temperature: 0,
      response_format: {
        type: 'json_schema',
        json_schema: { name: task.name, schema: task.schema },
      },
      // Thinking would use up the tokens and the 60 s. Servers differ in which switch they read.
      reasoning_effort: 'none',
      chat_template_kwargs: { enable_thinking: false },
    };
    const reply = await postToModel(
      address,
      '/chat/completions',
      new Blob([JSON.stringify(request)], { type: 'application/json' }),
      task.signal,
    );
    const { choices, usage } = readAnswer(
      completionSchema,
      parseModelJson(reply),
    );
    if (usage) {
      this.options.onUsage?.({
        promptTokens: usage.prompt_tokens,
        generatedTokens: usage.completion_tokens,
      });
    }
    const [choice] = choices;
    if (choice.finish_reason !== 'stop') {
      throw new ApiError('ai_failed', "The model's answer was cut off.");
    }
    const content = choice.message.content ?? '';
    return parseModelJson(
      content.replace(THINKING, '').replace(CODE_FENCE, ''),
    );
  }
}
