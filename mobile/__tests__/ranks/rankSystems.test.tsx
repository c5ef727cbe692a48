import { screen, waitFor } from '@testing-library/react-native';

import { createGym, type TestGym } from '../../../dev/testing/api/gyms';
import { createRankSystem, listRankSystems, setExistingRank } from '../../../dev/testing/api/ranks';
import { fillFields, pressButton } from '../support/interactions';
import { failRequests } from '../support/network';
import { renderManage } from '../support/screens';
import { server } from '../support/server';

function openRanks(gym: TestGym) {
  return renderManage(gym, /Belts and stripes/);
}

async function openEditor({ awardedStripeCount }: { awardedStripeCount?: number } = {}) {
  const gym = await createGym(server);
  const system = await createRankSystem(gym);
  if (awardedStripeCount !== undefined) {
    await setExistingRank(gym, system, gym.admin.id, { stripe_count: awardedStripeCount });
  }
  const { user } = await openRanks(gym);
  await pressButton(/Brazilian Jiu-Jitsu · Adults/);
  return { gym, user };
}

async function saveSystem(gym: TestGym) {
  await pressButton('Save ranks');
  await screen.findByText('Ranks saved');
  return (await listRankSystems(gym)).items[0];
}

test("the children's preset has white and three belts of each colour", async () => {
  const gym = await createGym(server);
  await openRanks(gym);
  await pressButton('Set up ranks');
  await pressButton(/BJJ children/);

  const system = await saveSystem(gym);

  expect(system?.ranks.map(({ name }) => name)).toEqual([
    'White belt',
    ...['Grey', 'Yellow', 'Orange', 'Green'].flatMap((color) => [
      `${color}-white belt`,
      `${color} belt`,
      `${color}-black belt`,
    ]),
  ]);
});

test('adds a two-colour rank between two others', async () => {
  const { gym, user } = await openEditor();
  await pressButton('Add rank');
  await fillFields({ 'Rank name': ' Half blue ', 'Days per step': '1,000' });
  await user.press(screen.getByRole('radio', { name: 'Second colour: Blue' }));
  await pressButton('Done');
  await pressButton('Move Half blue up');

  const system = await saveSystem(gym);

  expect(system?.ranks[1]).toMatchObject({
    name: 'Half blue',
    secondary_color: 'blue',
    required_day_count: 1000,
  });
});

test('counts another discipline', async () => {
  const { gym, user } = await openEditor();

  await user.press(await screen.findByRole('checkbox', { name: 'Boxing' }));

  expect((await saveSystem(gym))?.counted_disciplines).toEqual(['Brazilian Jiu-Jitsu', 'Boxing']);
});

test('removes an unused rank', async () => {
  const { gym } = await openEditor();
  await pressButton(/^Blue belt/);

  await pressButton('Remove rank');

  expect((await saveSystem(gym))?.ranks).toHaveLength(1);
});

test('does not offer to remove an awarded rank', async () => {
  await openEditor({ awardedStripeCount: 0 });

  await pressButton(/^White belt/);

  expect(await screen.findByText(/has been awarded, so it can't be removed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove rank' })).not.toBeOnTheScreen();
});

test('refuses fewer stripes than have been awarded', async () => {
  await openEditor({ awardedStripeCount: 3 });
  await pressButton(/^White belt/);

  await fillFields({ Stripes: '2' });
  await pressButton('Done');

  expect(await screen.findByText('Enter 3 or more')).toBeOnTheScreen();
});

test('keeps the edits when saving fails', async () => {
  await openEditor();
  failRequests('PUT /rank-systems');
  await fillFields({ 'System name (optional)': 'Masters' });

  await pressButton('Save ranks');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Masters')).toBeOnTheScreen();
});

test('deletes an unused system', async () => {
  await openEditor();

  await pressButton('Delete rank system');
  await pressButton('Delete');

  expect(await screen.findByText('No ranks yet')).toBeOnTheScreen();
});

test("turns off the students' count", async () => {
  const gym = await createGym(server);
  await createRankSystem(gym);
  const { user } = await openRanks(gym);

  await user.press(await screen.findByRole('switch', { name: 'Students see their count' }));

  await waitFor(async () =>
    expect((await listRankSystems(gym)).settings).toEqual({ is_progress_visible: false }),
  );
});
