import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { waitForLoginCode } from '../../../dev/testing/api/emails';
import { createGym, type TestGym } from '../../../dev/testing/api/gyms';
import { createUser, type TestUser } from '../../../dev/testing/api/users';
import { getGym, listMyMemberships, updateGym } from '../../src/api/generated';
import { fillFields, pressButton } from '../support/interactions';
import { failRequests, listRequests } from '../support/network';
import { renderApp } from '../support/renderApp';
import { renderManage } from '../support/screens';
import { server } from '../support/server';

async function chooseCity(query: string, resultName: RegExp) {
  await pressButton(/^City: /);
  await fillFields({ 'Search cities': query });
  await pressButton(resultName);
}

describe('Set up a gym', () => {
  async function renderCreateGym(account: TestUser) {
    await renderApp({ account });
    await pressButton('Set it up');
  }

  async function submitGymInMunich() {
    await fillFields({ 'Gym name': 'Isar Fight Club', 'Street and number': 'Auenstraße 7' });
    await chooseCity('münchen', /^(Munich|München)/);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Boxing' }));
    await pressButton('Create gym');
  }

  test('takes the coordinates and the time zone from the city', async () => {
    const account = await createUser(server);
    await renderCreateGym(account);

    await submitGymInMunich();

    await screen.findByText('Get your gym ready');
    const { data } = await listMyMemberships({ client: account.client });
    expect(data.items[0]?.gym).toMatchObject({
      country_code: 'DE',
      timezone: 'Europe/Berlin',
      lat: expect.closeTo(48.14, 1),
      lng: expect.closeTo(11.58, 1),
    });
  });

  test('creates the gym after an unverified user confirms the email', async () => {
    const account = await createUser(server, { isEmailVerified: false });
    await renderCreateGym(account);

    await submitGymInMunich();
    await fillFields({ '6-digit code': await waitForLoginCode(server, account.email) });

    expect(await screen.findByText('Get your gym ready')).toBeOnTheScreen();
  });

  test('shows an error under each missing field and keeps the input', async () => {
    await renderCreateGym(await createUser(server));

    await fillFields({ 'Gym name': 'Isar Fight Club' });
    await pressButton('Create gym');

    expect(await screen.findAllByText('Fill in this field')).toHaveLength(2);
    expect(screen.getByText('Choose at least 1')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Isar Fight Club')).toBeOnTheScreen();
  });
});

describe('Gym profile', () => {
  async function renderGymForm() {
    const gym = await createGym(server, { timezone: 'Europe/Berlin' });
    return { gym, ...(await renderManage(gym, /Gym profile/)) };
  }

  async function saveAndReadGym(gym: TestGym) {
    await pressButton('Save changes');
    await screen.findByText('Saved');
    return (await getGym({ client: gym.admin.client, path: { id: gym.id } })).data;
  }

  async function addDiscipline(name: string) {
    await pressButton('Add your own');
    await fillFields({ 'Discipline name': name });
    await pressButton('Add');
  }

  test('splits a pasted coordinate pair into both fields', async () => {
    const { gym } = await renderGymForm();

    await fillFields({ Latitude: '48.137, 11.575' });

    expect(await saveAndReadGym(gym)).toMatchObject({ lat: 48.137, lng: 11.575 });
  });

  test('accepts decimal commas in separate fields', async () => {
    const { gym } = await renderGymForm();

    await fillFields({ Latitude: '-22,9', Longitude: '-43,17' });

    expect(await saveAndReadGym(gym)).toMatchObject({ lat: -22.9, lng: -43.17 });
  });

  test('names the range of a latitude that is too large', async () => {
    await renderGymForm();

    await fillFields({ Latitude: '152' });
    await pressButton('Save changes');

    expect(await screen.findByText('Enter 90 or less')).toBeOnTheScreen();
  });

  test("shows the server's refusal under the website field and keeps the input", async () => {
    await renderGymForm();

    await fillFields({ 'Website (optional)': 'our website' });
    await pressButton('Save changes');

    expect(await screen.findByHintText("This doesn't look right")).toHaveDisplayValue(
      'our website',
    );
  });

  test('adds a custom discipline', async () => {
    const { gym } = await renderGymForm();

    await addDiscipline('Judo');

    expect((await saveAndReadGym(gym)).disciplines).toEqual([...gym.disciplines, 'Judo']);
  });

  test('selects the built-in discipline that a typed name matches', async () => {
    await renderGymForm();

    await addDiscipline('kick-boxing');

    expect(
      await screen.findByRole('checkbox', { name: 'Kickboxing', checked: true }),
    ).toBeOnTheScreen();
  });

  test('explains the effect of a city in another time zone', async () => {
    await renderGymForm();

    await chooseCity('Reykjavik', /^Reykjav/);

    expect(await screen.findByText(/keep their clock times/)).toBeOnTheScreen();
  });

  test("keeps another admin's change to a field that was not edited", async () => {
    const { gym, user } = await renderGymForm();
    await user.press(await screen.findByRole('switch', { name: 'Listed in Discover' }));

    await updateGym({
      client: gym.admin.client,
      path: { id: gym.id },
      body: { phone: '030 1234' },
    });

    expect(await saveAndReadGym(gym)).toMatchObject({ is_listed: true, phone: '030 1234' });
  });

  test('asks before discarding changes', async () => {
    await renderGymForm();
    await fillFields({ 'Gym name': 'Harbour BJJ' });

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes the gym without asking about unsaved changes', async () => {
    await renderGymForm();
    await fillFields({ 'Phone (optional)': '030 1234' });

    await pressButton('Close gym');
    await fillFields({ "Type the gym's name to confirm": 'Harbour Grappling' });
    await pressButton('Close gym for good');

    expect(await screen.findByText('Find your gym')).toBeOnTheScreen();
  });

  test('uploads nothing when the photo picker is cancelled', async () => {
    const { services } = await renderGymForm();

    await pressButton('Add photo');
    await waitFor(() => expect(services.imagePicker.pickPhoto).toHaveBeenCalled());

    expect(listRequests('/photo')).toEqual([]);
  });

  test('explains a refused photo', async () => {
    const { services } = await renderGymForm();
    jest
      .mocked(services.imagePicker.pickPhoto)
      .mockResolvedValue({ uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' });
    failRequests('/photo', { status: 422, code: 'invalid_photo' });

    await pressButton('Add photo');

    expect(await screen.findByText('Choose a JPEG, PNG or WebP photo.')).toBeOnTheScreen();
  });
});
