import { fetchBlob } from './browserFolder';

const SAMPLE_URLS = import.meta.glob<string>('../samples/*.{jpg,png,pdf}', {
  query: '?url',
  import: 'default',
  eager: true,
});

interface FileDialogOptions {
  title: string;
  mimeTypes: string[];
  isMultiple: boolean;
  /** Which files of dev/samples to offer, by name. */
  samples: RegExp;
}

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

function sampleButtons(
  samples: RegExp,
  onChosen: (files: File[]) => void,
): HTMLElement[] {
  return Object.entries(SAMPLE_URLS)
    .map(([path, url]) => ({ name: path.replace('../samples/', ''), url }))
    .filter(({ name }) => samples.test(name))
    .map(({ name, url }) =>
      element('button', {
        textContent: name,
        onclick: async () => {
          const blob = await fetchBlob(url);
          onChosen([new File([blob], name, { type: blob.type })]);
        },
      }),
    );
}

/** Stands in for the phone's pickers: one of the samples, or files from this computer. */
export function openFileDialog(options: FileDialogOptions): Promise<File[]> {
  return new Promise(resolve => {
    const dialog = element('dialog', { oncancel: () => finish([]) });
    const input = element('input', {
      type: 'file',
      ariaLabel: 'Files on this computer',
      accept: options.mimeTypes.join(','),
      multiple: options.isMultiple,
      onchange: () => finish(Array.from(input.files ?? [])),
    });

    function finish(files: File[]): void {
      dialog.remove();
      resolve(files);
    }

    dialog.append(
      element('h2', { textContent: options.title }),
      element('p', { textContent: 'Pick a sample, or a file of your own.' }),
      ...sampleButtons(options.samples, finish),
      input,
      element('button', { textContent: 'Cancel', onclick: () => finish([]) }),
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
