import { v5 as idFromText } from 'uuid';

/** A key may be any text, so the name holds an id made from it. */
export function localName(projectId: string, key: string): string {
  return `${projectId}_${idFromText(key, idFromText.URL)}`;
}

export function isOfProject(name: string, projectId: string): boolean {
  return name.startsWith(`${projectId}_`);
}
