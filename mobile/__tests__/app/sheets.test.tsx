import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createGym } from '../../../dev/testing/api/gyms';
import { createSession } from '../../../dev/testing/api/sessions';
import { fillFields, pressButton } from '../support/interactions';
import { openLink, renderApp, waitUntilCached } from '../support/renderApp';
import { server } from '../support/server';

const SHEET_TITLE = 'Cancel this class?';

async function renderCancellationSheet() {
  const gym = await createGym(server);
  const session = await createSession(gym, { startsInMinutes: 120 });
  const otherSession = await createSession(gym, { discipline: 'Boxing', startsInMinutes: 240 });
  await renderApp({ account: gym.admin, link: `matspot://sessions/${session.id}` });
  await waitUntilCached(otherSession.id);
  await pressButton(/Cancel class/);
  await screen.findByText(SHEET_TITLE);
  return { otherSession };
}

describe('a link', () => {
  test('to another screen closes the open sheet', async () => {
    await renderCancellationSheet();

    openLink('matspot://settings');

    await waitFor(() => expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen());
  });

  test('to another session asks before it discards typed text', async () => {
    const { otherSession } = await renderCancellationSheet();
    await fillFields({ 'Reason (optional)': 'New mats' });

    openLink(`matspot://sessions/${otherSession.id}`);
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Boxing' })).toBeOnTheScreen();
  });

  test('to another session does not apply the open sheet to that session', async () => {
    const { otherSession } = await renderCancellationSheet();

    openLink(`matspot://sessions/${otherSession.id}`);

    expect(await screen.findByRole('heading', { name: 'Boxing' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen());
  });
});

describe('with a screen reader, a sheet', () => {
  const isScreenReaderEnabled = jest.mocked(AccessibilityInfo.isScreenReaderEnabled);
  beforeEach(() => void isScreenReaderEnabled.mockResolvedValue(true));
  afterEach(() => void isScreenReaderEnabled.mockResolvedValue(false));

  test('takes the focus', async () => {
    await renderCancellationSheet();

    await waitFor(() =>
      expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall?.[1]).toBe(
        'focus',
      ),
    );
  });

  test('hides the screen behind it until it closes', async () => {
    await renderCancellationSheet();
    await waitFor(() => expect(screen.queryByText('Edit class')).not.toBeOnTheScreen());

    await pressButton('Keep the class');

    expect(await screen.findByText('Edit class')).toBeOnTheScreen();
  });
});
