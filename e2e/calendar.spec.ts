import { readFile } from 'node:fs/promises';

import { createEvent } from '../dev/testing/api/events';
import { createGym } from '../dev/testing/api/gyms';
import { addMember } from '../dev/testing/api/members';
import { expect, test } from './fixtures';

test('a student adds an event to the calendar', async ({ server, openApp }) => {
  const gym = await createGym(server);
  const event = await createEvent(gym);
  const page = await openApp(await addMember(gym), { link: `matspot://events/${event.id}` });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Add to calendar' }).tap(),
  ]);

  const entry: unknown = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(entry).toMatchObject({ title: event.title, startsAt: event.starts_at });
});
