import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { FileFolder } from '../../src/shared/application/ports/FileFolder';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function openBrowserFolder(folderName: string): FileFolder {
  const store = createStore(folderName, 'files');

  async function read(name: string): Promise<Blob> {
    const blob = await get<Blob>(name, store);
    if (!blob) {
      throw new Error(`There is no file named ${name}.`);
    }
    return blob;
  }

  return {
    list: () => keys<string>(store),
    has: async name => (await get(name, store)) !== undefined,
    uriOf: async name => URL.createObjectURL(await read(name)),
    copyIn: async (name, uri) => set(name, await fetchBlob(uri), store),
    async download(name, { url, headers }) {
      const response = await fetch(url, { headers });
      if (response.ok) {
        await set(name, await response.blob(), store);
      }
      return response.status;
    },
    async toForm(name) {
      const form = new FormData();
      form.append('file', await read(name));
      return form;
    },
    remove: name => del(name, store),
    clear: () => clear(store),
  };
}
