import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { LogInRequest } from '../../src/api/generated';

/** Replaces the text of each field, found by its label. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Waits for an enabled button called name, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function signIn({ email, password }: LogInRequest): Promise<void> {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}
