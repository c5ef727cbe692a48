import { screen, waitFor } from '@testing-library/react-native';

import { addChild } from '../../../dev/testing/api/family';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember, joinGym } from '../../../dev/testing/api/members';
import { createSession } from '../../../dev/testing/api/sessions';
import { fillFields, pressButton } from '../support/interactions';
import { openLink, renderApp } from '../support/renderApp';
import { renderManage } from '../support/screens';
import { server } from '../support/server';

const MESSAGE = 'Please use the side entrance today.';
const CHILD_NOTE = 'Booking for Emma Santos';

async function createAdminWithChild() {
  const gym = await createGym(server);
  const child = await joinGym(await addChild(gym.admin, 'Emma Santos'), gym);
  const sessionLink = `matspot://sessions/${(await createSession(gym)).id}`;
  return { gym, sessionLink, childLink: `${sessionLink}?profile_id=${child.id}` };
}

async function renderAnnouncementForm(message: string) {
  const fixture = await createAdminWithChild();
  await addMember(fixture.gym);
  await renderManage(fixture.gym, /^Announcements/);
  await pressButton('New announcement');
  await fillFields({ Message: message });
  return fixture;
}

describe("a child's link", () => {
  test('leaves a staff form ready to send after Keep editing', async () => {
    const { childLink } = await renderAnnouncementForm(MESSAGE);
    openLink(childLink);

    await pressButton('Keep editing');
    await pressButton('Send');

    await screen.findByText(/^Maria Santos · /);
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('opens as the child after Discard', async () => {
    const { childLink } = await renderAnnouncementForm(MESSAGE);
    openLink(childLink);

    await pressButton('Discard');

    expect(await screen.findByText(CHILD_NOTE)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message', { hidden: true })).not.toBeOnTheScreen();
  });

  test('closes the staff screens without a question when nothing is typed', async () => {
    const { childLink } = await renderAnnouncementForm('');

    openLink(childLink);
    await screen.findByText(CHILD_NOTE);
    await pressButton('Back');

    expect(await screen.findByRole('radio', { name: 'Emma Santos' })).toBeChecked();
  });

  test('asks before it discards the text in a sheet', async () => {
    const { gym, sessionLink, childLink } = await createAdminWithChild();
    await renderApp({ account: gym.admin, link: sessionLink });
    await pressButton(/Cancel class/);
    await fillFields({ 'Reason (optional)': 'New mats' });

    openLink(childLink);

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('New mats')).toBeOnTheScreen();
  });

  test.each(['Keep the class', 'Cancel the class'])(
    'opens without a question after "%s" has closed a sheet',
    async (buttonName) => {
      const { gym, sessionLink, childLink } = await createAdminWithChild();
      await renderApp({ account: gym.admin, link: sessionLink });
      await pressButton(/Cancel class/);
      await fillFields({ 'Reason (optional)': 'New mats' });
      await pressButton(buttonName);
      await waitFor(() => expect(screen.queryByText('Cancel this class?')).not.toBeOnTheScreen());

      openLink(childLink);

      expect(await screen.findByText(CHILD_NOTE)).toBeOnTheScreen();
    },
  );

  test('keeps the inbox open', async () => {
    const { gym, childLink } = await createAdminWithChild();
    await renderApp({ account: gym.admin, link: 'matspot://inbox' });
    await screen.findByRole('heading', { name: 'Inbox' });

    openLink(childLink);
    await screen.findByText(CHILD_NOTE);
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });
});

test('a link for the acting profile opens above a form and keeps its text', async () => {
  const { sessionLink } = await renderAnnouncementForm(MESSAGE);

  openLink(sessionLink);
  await screen.findByRole('heading', { name: 'Muay Thai' });
  await pressButton('Back');

  expect(await screen.findByDisplayValue(MESSAGE)).toBeOnTheScreen();
});
