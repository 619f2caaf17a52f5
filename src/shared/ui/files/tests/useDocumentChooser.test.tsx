import { BYTES_PER_MB, LIMITS } from '@aplomb/core';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { pdfOfSize } from '../../../../../test/support/app/samples';
import { TestPhone } from '../../../../../test/support/app/TestPhone';
import { createAppContainer } from '../../../../app/bootstrap/createAppContainer';
import { LocaleProvider } from '../../../../app/providers/LocaleProvider';
import { ServicesProvider } from '../../../../app/providers/ServicesProvider';
import { useDocumentChooser } from '../useDocumentChooser';

async function pick(
  options: { accept: 'pdf' | 'pdfOrImage'; maxCount?: number },
  sizes: Record<string, number>,
) {
  const phone = new TestPhone();
  const container = createAppContainer(phone);
  const taken: string[] = [];
  phone.documents.willPick(
    ...Object.entries(sizes).map(([name, size]) => ({
      name,
      bytes: pdfOfSize(size),
    })),
  );
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider container={container}>
      <LocaleProvider>{children}</LocaleProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(
    () =>
      useDocumentChooser({
        ...options,
        onPicked: files => taken.push(...files.map(file => file.name)),
      }),
    { wrapper },
  );
  result.current.choose();
  await waitFor(() => expect(result.current.problem).toBeDefined());
  return { taken, problem: result.current.problem };
}

it('names a PDF past 20 MB with the limit, and takes one of exactly 20 MB', async () => {
  const sizes = { 'a.pdf': LIMITS.pdfBytes, 'b.pdf': LIMITS.pdfBytes + 1 };

  expect(await pick({ accept: 'pdf', maxCount: 2 }, sizes)).toEqual({
    taken: ['a.pdf'],
    problem: '“b.pdf” is too large: 20.1 MB. The limit is 20 MB.',
  });
});

it.each([
  [
    'pdfOrImage',
    'scan.png',
    16 * BYTES_PER_MB,
    'is too large: 16 MB. The limit is 15 MB.',
  ],
  [
    'pdfOrImage',
    'plan.dwg',
    100,
    'is not a PDF, JPEG, PNG, WebP or HEIC file.',
  ],
  ['pdf', 'scan.jpg', 100, 'is not a PDF.'],
] as const)(
  'when it accepts %s, refuses %s',
  async (accept, name, size, reason) => {
    expect(await pick({ accept }, { [name]: size })).toEqual({
      taken: [],
      problem: `“${name}” ${reason}`,
    });
  },
);

it('names the files that there was no room for', async () => {
  const sizes = { 'a.pdf': 100, 'b.pdf': 100, 'c.pdf': 100 };

  expect(await pick({ accept: 'pdf', maxCount: 2 }, sizes)).toEqual({
    taken: ['a.pdf', 'b.pdf'],
    problem: '“c.pdf” was left out: there was room for 2 files.',
  });
});
