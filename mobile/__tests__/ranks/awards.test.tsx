import { screen, waitFor } from '@testing-library/react-native';

import { createTaughtSession } from '../../../dev/testing/api/attendance';
import { createEvent, signUpForEvent } from '../../../dev/testing/api/events';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { createRankSystem, setExistingRank } from '../../../dev/testing/api/ranks';
import { createUser, type TestUser } from '../../../dev/testing/api/users';
import { listMyRanks, type ExistingRankRequest } from '../../src/api/generated';
import { fillFields, pressButton } from '../support/interactions';
import { selectOption } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

/** Alex Kim has held a white belt for 100 days. */
async function createRankedStudent(fields?: Partial<ExistingRankRequest>) {
  const gym = await createGym(server);
  const system = await createRankSystem(gym);
  const trainer = await addMember(gym, { role: 'trainer', display_name: 'Nina Berg' });
  const student = await addMember(gym, { display_name: 'Alex Kim' });
  await setExistingRank(gym, system, student.id, fields);
  return { gym, trainer, student };
}

async function openMember(account: TestUser, name: RegExp) {
  await renderApp({ account });
  await pressButton('My Sessions');
  await pressButton('Members');
  await pressButton(name);
}

async function listBelts({ client }: TestUser) {
  return (await listMyRanks({ client })).data.items.map(({ belt }) => belt);
}

test('Progress shows the belt and the count toward the next stripe', async () => {
  const { student } = await createRankedStudent({ stripe_count: 2, earlier_class_count: 31 });

  await renderApp({ account: student, link: 'matspot://progress' });

  expect(await screen.findByText('White belt · 2 stripes')).toBeOnTheScreen();
  expect(screen.getByText('31 of 40 classes toward the next stripe')).toBeOnTheScreen();
});

test('a roster shows the belt', async () => {
  const { gym, trainer, student, link } = await createTaughtSession(server, {
    discipline: 'Brazilian Jiu-Jitsu',
  });
  await setExistingRank(gym, await createRankSystem(gym), student.id, { stripe_count: 1 });

  await renderApp({ account: trainer, link });

  expect(await screen.findByLabelText('White belt · 1 stripe')).toBeOnTheScreen();
});

test('a trainer awards the next rank to a member who is ready for grading', async () => {
  const { trainer } = await createRankedStudent({ stripe_count: 4, earlier_class_count: 40 });
  await renderApp({ account: trainer });
  await pressButton('My Sessions');
  await pressButton('Ranks');
  await pressButton(/40 classes · 100 days/);

  await pressButton('Award a stripe or rank');
  await pressButton('Award');

  expect(await screen.findByText('0 of 40 classes toward the next stripe')).toBeOnTheScreen();
  expect(screen.getByText('Blue belt')).toBeOnTheScreen();
});

test('awards the first rank of another system', async () => {
  const { gym, trainer, student } = await createRankedStudent({ stripe_count: 2 });
  const otherSystem = await createRankSystem(gym, 'No-gi');
  await openMember(trainer, /Alex Kim/);
  await pressButton('Award a stripe or rank');

  await selectOption('Rank system', 'Brazilian Jiu-Jitsu · No-gi');
  await pressButton('Award');

  await screen.findByText('Award recorded');
  expect(await listBelts(student)).toContainEqual(
    expect.objectContaining({ system_id: otherSystem.id, stripe_count: 0 }),
  );
});

test("a trainer sees a member's attendance, but cannot undo or enter a rank", async () => {
  const { trainer } = await createRankedStudent();
  await openMember(trainer, /Alex Kim/);

  await pressButton('Award history');

  expect(await screen.findByLabelText('Total classes: 0')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Undo|Enter existing rank/ })).not.toBeOnTheScreen();
});

test('an admin enters an existing rank with earlier classes', async () => {
  const { gym } = await createRankedStudent();
  await openMember(gym.admin, /Nina Berg/);
  await pressButton(/Enter existing rank/);

  await selectOption('Rank', 'Blue belt');
  await fillFields({ 'Earlier classes': '25' });
  await pressButton('Save rank');

  expect(await screen.findByText('25 of 40 classes toward the next stripe')).toBeOnTheScreen();
});

test('an admin undoes an award', async () => {
  const { gym, student } = await createRankedStudent();
  await openMember(gym.admin, /Alex Kim/);
  await pressButton('Award history');

  await pressButton('Undo White belt');
  await pressButton('Undo award');

  await waitFor(async () => expect(await listBelts(student)).toEqual([]));
});

describe('a grading event', () => {
  async function openGrading() {
    const { gym, trainer, student } = await createRankedStudent({ stripe_count: 1 });
    const unrankedStudent = await addMember(gym, { display_name: 'Dana Silva' });
    const guest = await createUser(server, { display_name: 'Robin Fischer' });
    const event = await createEvent(gym, { type: 'grading', is_open: true });
    for (const attendee of [student, unrankedStudent, guest, trainer])
      await signUpForEvent(attendee, event.id);
    const { user } = await renderApp({ account: trainer, link: `matspot://events/${event.id}` });
    await pressButton('Award ranks');
    await screen.findByText('Alex Kim');
    return { user, student, unrankedStudent };
  }

  test('awards a different step to each selected attendee', async () => {
    const { user, student, unrankedStudent } = await openGrading();
    await user.press(screen.getByRole('checkbox', { name: /Alex Kim/ }));
    await user.press(screen.getByRole('checkbox', { name: /Dana Silva/ }));
    await pressButton('Change the award for Dana Silva');
    await selectOption('Rank', 'Blue belt');
    await pressButton('Done');

    await pressButton('Award to 2 members');

    await screen.findByText('2 awards recorded');
    expect(await listBelts(student)).toMatchObject([{ name: 'White belt', stripe_count: 2 }]);
    expect(await listBelts(unrankedStudent)).toMatchObject([
      { name: 'Blue belt', stripe_count: 0 },
    ]);
  });

  test('offers neither guests nor the trainer', async () => {
    await openGrading();

    expect(
      screen.queryByRole('checkbox', { name: /Robin Fischer|Nina Berg/ }),
    ).not.toBeOnTheScreen();
  });
});
