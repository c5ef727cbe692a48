import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { addBookedMember } from '../../../dev/testing/api/bookings';
import { createGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import {
  countUpcomingBookings,
  createRecurringBooking,
  createTemplateWithSessions,
} from '../../../dev/testing/api/recurringBookings';
import { cancelSession, createSession } from '../../../dev/testing/api/sessions';
import { openTab, pressButton } from '../support/interactions';
import { setOnline } from '../support/network';
import { openLink, renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function pressWeeklySwitch({ checked }: { checked: boolean }) {
  await userEvent.press(
    await screen.findByRole('switch', { name: 'Book every week', checked, disabled: false }),
  );
}

async function createMemberWithRecurringBooking() {
  const gym = await createGym(server);
  const template = await createTemplateWithSessions(gym, { weekday: 4 });
  const account = await addMember(gym);
  await createRecurringBooking(account, template.templateId);
  return { account, ...template };
}

describe('starting', () => {
  test('reports the result for each date', async () => {
    const gym = await createGym(server);
    const { sessions, link } = await createTemplateWithSessions(gym, { capacity: 2 });
    const [fullSession, cancelledSession, ...freeSessions] = sessions;
    await addBookedMember(gym, fullSession.id);
    await addBookedMember(gym, fullSession.id);
    await cancelSession(gym, cancelledSession.id);
    await renderApp({ account: await addMember(gym), link });

    await pressWeeklySwitch({ checked: false });

    const sheet = within(await screen.findByLabelText('Weekly booking is on'));
    expect(sheet.getByText('Waitlist #1')).toBeOnTheScreen();
    expect(sheet.getByText('Cancelled')).toBeOnTheScreen();
    expect(sheet.getAllByText('Booked')).toHaveLength(freeSessions.length);
  });

  test("stays off and explains when the gym's share is taken", async () => {
    const gym = await createGym(server);
    const { templateId, link } = await createTemplateWithSessions(gym, { capacity: 2 });
    await createRecurringBooking(await addMember(gym), templateId);
    await renderApp({ account: await addMember(gym), link });

    await pressWeeklySwitch({ checked: false });

    expect(await screen.findByText(/^All weekly spots in this class are taken/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Book every week' })).not.toBeChecked();
  });

  test('is not offered for a session without a template', async () => {
    const gym = await createGym(server);
    const session = await createSession(gym);

    await renderApp({ account: await addMember(gym), link: `matspot://sessions/${session.id}` });

    await screen.findByText('Add to calendar');
    expect(screen.queryByText('Book every week')).not.toBeOnTheScreen();
  });
});

describe('stopping', () => {
  test('keeps the booked dates on request', async () => {
    const { account, sessions, link } = await createMemberWithRecurringBooking();
    await renderApp({ account, link });
    await pressWeeklySwitch({ checked: true });

    await pressButton('Stop and keep the dates');

    await screen.findByRole('switch', { checked: false });
    expect(await countUpcomingBookings(account)).toBe(sessions.length);
  });

  test('cancels the booked dates on request', async () => {
    const { account, link } = await createMemberWithRecurringBooking();
    await renderApp({ account, link });
    await pressWeeklySwitch({ checked: true });

    await pressButton('Stop and cancel the dates');

    await screen.findByRole('switch', { checked: false });
    expect(await countUpcomingBookings(account)).toBe(0);
  });

  test('shows a failure in the sheet', async () => {
    const { account, link } = await createMemberWithRecurringBooking();
    await renderApp({ account, link });
    await pressWeeklySwitch({ checked: true });
    setOnline(false);

    await pressButton('Stop and keep the dates');

    expect(await screen.findByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  });
});

test('lists recurring bookings under Bookings', async () => {
  const { account } = await createMemberWithRecurringBooking();

  await renderApp({ account, link: 'matspot://bookings' });

  const row = await screen.findByRole('switch', { name: 'Muay Thai', checked: true });
  expect(row).toHaveTextContent(/Thursdays at 18:00/);
});

describe("the gym's share", () => {
  async function lowerShare(stepCount: number) {
    await openTab('Manage');
    await pressButton('Weekly bookings');
    for (let step = 0; step < stepCount; step += 1) await pressButton('Fewer spots');
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
  }

  test('is changed in Manage', async () => {
    const gym = await createGym(server);
    await renderApp({ account: gym.admin });

    await lowerShare(1);

    expect(await screen.findByText('Up to 50% of each class')).toBeOnTheScreen();
  });

  test('hides the switch at zero', async () => {
    const gym = await createGym(server);
    const { link } = await createTemplateWithSessions(gym);
    await renderApp({ account: gym.admin });
    await lowerShare(6);

    openLink(link);

    await screen.findByText('Add to calendar');
    expect(screen.queryByText('Book every week')).not.toBeOnTheScreen();
  });
});
