import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import type { TestPhone } from './TestPhone';

type Name = string | RegExp;

/** What a finger can reach: the topmost sheet, or else the screen. */
export function inFront() {
  const sheet = screen.UNSAFE_queryAllByProps({ role: 'dialog' }).at(-1);
  return sheet ? within(sheet) : screen;
}

function waitForControl<Control>(name: Name, query: () => Control | null) {
  return waitFor(() => {
    const control = query();
    if (!control) {
      const texts = inFront()
        .queryAllByText(/./)
        .map(text =>
          text.children.filter(child => typeof child === 'string').join(''),
        );
      throw new Error(
        `No enabled control is named ${name}. In front: ${texts.join(' | ')}`,
      );
    }
    return control;
  });
}

export async function tap(name: Name) {
  fireEvent.press(
    await waitForControl(name, () =>
      inFront().queryByRole('button', { name, disabled: false }),
    ),
  );
}

export async function choose(name: Name) {
  fireEvent.press(
    await waitForControl(name, () => inFront().queryByRole('radio', { name })),
  );
}

export async function fill(label: Name, text: string) {
  fireEvent.changeText(
    await waitForControl(label, () => inFront().queryByLabelText(label)),
    text,
  );
}

export function setOnline(phone: TestPhone, isOnline: boolean) {
  act(() => phone.network.setOnline(isOnline));
}

export async function openEstimate(projectName: string) {
  await tap(projectName);
  await tap(/^Open the estimate/);
  await screen.findByText('Estimate, not a quote');
}

export async function openAssistant(projectName: string) {
  await tap(projectName);
  await tap('Assistant');
}

export async function sendMessage(text: string) {
  await fill('Message', text);
  await tap('Send');
}
