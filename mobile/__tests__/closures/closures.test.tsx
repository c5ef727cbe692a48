import { screen } from '@testing-library/react-native';

import { addBookedMember } from '../../../dev/testing/api/bookings';
import { createGymClosure } from '../../../dev/testing/api/closures';
import { createGym, getGymTime, type TestGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createSession, getSession } from '../../../dev/testing/api/sessions';
import { fillFields, pressButton } from '../support/interactions';
import { failRequests, setOnline } from '../support/network';
import { pickDateTime } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

function renderClosures(gym: TestGym) {
  return renderApp({ account: gym.admin, link: `matspot://gyms/${gym.id}/closures` });
}

async function renderFormForToday(gym: TestGym) {
  await renderClosures(gym);
  await pressButton('Add a closure');
  await pickDateTime('First day', (await getGymTime(gym)).date);
}

test('previews the sessions and people that a closure affects', async () => {
  const gym = await createGym(server);
  await addBookedMember(gym, (await createSession(gym)).id);

  await renderFormForToday(gym);

  expect(
    await screen.findByText(
      '1 upcoming class will be cancelled. 1 person loses their booking or waitlist place and is notified.',
    ),
  ).toBeOnTheScreen();
});

test('lists a saved closure with its length', async () => {
  const gym = await createGym(server);
  await renderFormForToday(gym);

  await pickDateTime('Last day', (await getGymTime(gym, { days: 2 })).date);
  await fillFields({ Reason: ' Easter break ' });
  await pressButton('Close on these days');

  expect(await screen.findByText('Easter break')).toBeOnTheScreen();
  expect(screen.getByText(/· 3 days$/)).toBeOnTheScreen();
});

test('requires a reason', async () => {
  await renderFormForToday(await createGym(server));

  await fillFields({ Reason: '  ' });
  await pressButton('Close on these days');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('reports an overlap with another closure before saving', async () => {
  const gym = await createGym(server);
  await createGymClosure(gym);

  await renderFormForToday(gym);

  expect(await screen.findByText('These dates overlap another closure.')).toBeOnTheScreen();
});

test('repeats a failed preview', async () => {
  const restoreRequests = failRequests('/closures/preview');
  await renderFormForToday(await createGym(server));
  await screen.findByText("Couldn't check which classes this affects.");

  restoreRequests();
  await pressButton('Try again');

  expect(
    await screen.findByText('No class that is already on the schedule is affected.'),
  ).toBeOnTheScreen();
});

test('deleting a closure restores its sessions', async () => {
  const gym = await createGym(server);
  const session = await createSession(gym);
  await createGymClosure(gym, { reason: 'Easter break' });
  await renderClosures(gym);

  await pressButton('Delete Easter break');
  await pressButton('Delete closure');

  expect(await screen.findByText('No closures planned')).toBeOnTheScreen();
  expect((await getSession(gym.admin, session.id)).state).toBe('scheduled');
});

test('deleting a closure needs a connection', async () => {
  const gym = await createGym(server);
  await createGymClosure(gym, { reason: 'Easter break' });
  await renderClosures(gym);
  await pressButton('Delete Easter break');

  setOnline(false);
  await pressButton('Delete closure');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('Schedule shows the reason on a closed day', async () => {
  const gym = await createGym(server);
  await createGymClosure(gym, { reason: 'Easter break' });

  await renderApp({ account: await addMember(gym), link: 'matspot://schedule' });

  expect(await screen.findByText(/^Closed .*: Easter break$/)).toBeOnTheScreen();
});
