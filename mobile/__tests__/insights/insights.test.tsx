import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGym } from '../../../dev/testing/api/gyms';
import {
  createGymWithFullClass,
  createGymWithInactiveMembers,
} from '../../../dev/testing/api/insights';
import { openTab, pressButton } from '../support/interactions';
import { setUpIsolatedServer } from '../support/isolatedServer';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { renderManage } from '../support/screens';

const server = setUpIsolatedServer();

async function renderInsights(gym = createGymWithFullClass(server)) {
  return renderManage(await gym, /^Insights/);
}

test('shows visits, spots filled and no-shows', async () => {
  await renderInsights();

  expect(await screen.findByLabelText('Visits: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Spots filled: 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText('No-shows: 50%')).toBeOnTheScreen();
});

test('shows a dash instead of 0% for a gym without classes', async () => {
  await renderInsights(createGym(server));

  expect(await screen.findByLabelText('No-shows: –')).toBeOnTheScreen();
  expect(screen.getByText(/No visits in this period/)).toBeOnTheScreen();
});

test('starts the chart at the first week of the chosen period', async () => {
  await renderInsights(createGym(server));
  await screen.findByText('26 Oct');

  await openTab('4 weeks');

  expect(await screen.findByText('21 Dec')).toBeOnTheScreen();
});

test('lets a screen reader step through the weeks', async () => {
  await renderInsights();
  const chart = await screen.findByRole('adjustable', { value: { text: 'This week · 1' } });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: '4 Jan · 0' });
});

test('shows the definitions after one tap', async () => {
  await renderInsights(createGym(server));

  await pressButton('How we count');

  expect(await screen.findByText(/^Bookings marked absent out of all/)).toBeOnTheScreen();
});

test('opens the template of a class that left someone out', async () => {
  await renderInsights();

  await pressButton(/Tue 18:00 · 1 missed a spot/);

  expect(await screen.findByText('Edit class template')).toBeOnTheScreen();
});

test('lists three inactive members, and all of them on request', async () => {
  await renderInsights(createGymWithInactiveMembers(server, ['Ana', 'Ben', 'Cleo', 'Dev']));
  expect(await screen.findAllByText('20 days ago · used to train 1× a week')).toHaveLength(3);

  await pressButton('All 4');

  await waitFor(() => expect(screen.getAllByText(/^20 days ago/).length).toBe(4));
});

test('shows a skeleton on the first load', async () => {
  delayRequests('/insights');

  await renderInsights(createGym(server));

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test("does not show another period's figures when one cannot load", async () => {
  await renderInsights();
  await screen.findByLabelText('Visits: 1');
  setOnline(false);

  await openTab('Year');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Visits: 1')).not.toBeOnTheScreen();
});

test('shares the member list with one byte order mark', async () => {
  const { services } = await renderInsights(createGym(server));
  const shareFile = jest.mocked(services.sharing.shareFile);

  await pressButton('Export as CSV');
  await pressButton('Member list');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const file = shareFile.mock.lastCall?.[0];
  expect(file).toMatchObject({
    fileName: expect.stringMatching(/^members-.+\.csv$/),
    mimeType: 'text/csv',
  });
  expect(Buffer.from(file?.content ?? '').toString()).toMatch(/^\ufeffName,Email/);
});

test('explains a refused export', async () => {
  await renderInsights(createGym(server));
  failRequests('/exports/', { status: 403, code: 'forbidden' });

  await pressButton('Export as CSV');
  await pressButton('All attendance');

  expect(await screen.findByText("You don't have permission to do that.")).toBeOnTheScreen();
});
