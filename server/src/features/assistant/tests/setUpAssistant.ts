import type { ChatReply, Language, Project } from '@aplomb/core';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { Chat } from './Chat';

export function aNote(room: string, m2: number | null, ...work: unknown[]) {
  return { room, m2, work };
}

export function codesOf({ proposedItems }: ChatReply) {
  return proposedItems.map(line => line.serviceCode);
}

export function lineFor(code: string, { proposedItems }: ChatReply) {
  return proposedItems.find(line => line.serviceCode === code);
}

export function setUpAssistant() {
  const server = setUpServer();
  return {
    server,

    async startChat(project: Partial<Project> = {}, language?: Language) {
      const caller = await server.signUp();
      return new Chat(caller, await caller.createProject(project), language);
    },

    modelNotes(...rooms: unknown[]) {
      server.ai.onTask = () => ({ rooms });
    },

    modelAnswersInTurn(...answers: unknown[]) {
      server.ai.onTask = () => answers.shift();
    },

    lastPrompt: () => server.ai.tasks.at(-1)?.messages.at(-1)?.text,
  };
}
