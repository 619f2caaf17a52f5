import type { Provide } from '../Provide';

export function provideFiles(_provide: Provide): void {}

export function startFiles(_container: unknown): () => void {
  return () => {};
}
