import { screen, userEvent } from '@testing-library/react-native';

import { createTaughtSession, type TaughtSession } from '../../../dev/testing/api/attendance';
import type { SessionOptions } from '../../../dev/testing/api/sessions';
import type { TestServer } from '../../../dev/testing/devServer';
import { renderApp, type RenderedApp } from './renderApp';

/** Opens the roster of a new session with three booked members, as its instructor. */
export async function renderAttendance(
  server: TestServer,
  options?: SessionOptions,
): Promise<TaughtSession & RenderedApp> {
  const taughtSession = await createTaughtSession(server, options);
  const app = await renderApp({ account: taughtSession.trainer, link: taughtSession.link });
  await screen.findByText('Dana Silva');
  return { ...taughtSession, ...app };
}

/** Presses a roster button such as "Alex Kim: Present" and waits until the row shows the mark. */
export async function pressMark(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}
