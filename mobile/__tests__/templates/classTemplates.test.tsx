import { screen, userEvent, within } from '@testing-library/react-native';

import { addBookedMember } from '../../../dev/testing/api/bookings';
import { createClassTemplate, listClassTemplates } from '../../../dev/testing/api/classTemplates';
import { createGym, getGymTime, type TestGym } from '../../../dev/testing/api/gyms';
import { addMember } from '../../../dev/testing/api/members';
import { listSessions } from '../../../dev/testing/api/sessions';
import { updateClassTemplate } from '../../src/api/generated';
import { fillFields, pressButton } from '../support/interactions';
import { delayRequests, failRequests, setOnline } from '../support/network';
import { pickDateTime, selectOption } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

function renderTemplateList(gym: TestGym, account = gym.admin) {
  return renderApp({ account, link: `matspot://gyms/${gym.id}/class-templates` });
}

async function checkWeekday(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

describe('the list', () => {
  test('groups templates under one heading per weekday', async () => {
    const gym = await createGym(server);
    await createClassTemplate(gym, { weekday: 4, additional_weekdays: [1] });
    await createClassTemplate(gym, { weekday: 1, start_time: '07:00' });

    await renderTemplateList(gym);

    const headings = await screen.findAllByRole('heading', { name: /day$/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['Monday', 'Thursday']);
  });

  test('flags a template without an instructor', async () => {
    const gym = await createGym(server);
    await createClassTemplate(gym, { instructor_id: null });

    await renderTemplateList(gym);

    expect(await screen.findByText('No instructor')).toBeOnTheScreen();
  });

  test('shows a skeleton during the first load', async () => {
    delayRequests('/class-templates');

    await renderTemplateList(await createGym(server));

    await screen.findByRole('heading', { name: 'Class templates' });
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('loads again after a failure', async () => {
    const restoreRequests = failRequests('/class-templates');
    await renderTemplateList(await createGym(server));
    await screen.findByText("Couldn't load this");

    restoreRequests();
    await pressButton('Try again');

    expect(await screen.findByText('No weekly classes yet')).toBeOnTheScreen();
  });

  test('is closed to a trainer', async () => {
    const gym = await createGym(server);

    await renderTemplateList(gym, await addMember(gym, { role: 'trainer' }));

    expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  });
});

describe('a new template', () => {
  async function renderNewTemplateForm() {
    const gym = await createGym(server, { disciplines: ['Boxing'] });
    await renderTemplateList(gym);
    await pressButton('Add a weekly class');
    return gym;
  }

  test('is created for each chosen weekday', async () => {
    const gym = await renderNewTemplateForm();

    await checkWeekday('Friday');
    await checkWeekday('Monday');
    await pickDateTime('Starts', '19:30');
    await selectOption('Length', '90 min');
    await pressButton('Add to schedule');

    expect(await screen.findByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
    expect(await listClassTemplates(gym)).toMatchObject([
      { weekday: 1, discipline: 'Boxing', start_time: '19:30', duration_min: 90 },
      { weekday: 5, discipline: 'Boxing', start_time: '19:30', duration_min: 90 },
    ]);
  });

  test('accepts a length that is not in the menu', async () => {
    await renderNewTemplateForm();
    await checkWeekday('Monday');

    await pressButton('Length: 60 min');
    await pressButton('Other');
    await fillFields({ 'Length in minutes': ' 50 ' });
    await pressButton('Add to schedule');

    expect(await screen.findByText('50 min')).toBeOnTheScreen();
  });

  test('shows each invalid field with its error and keeps the input', async () => {
    await renderNewTemplateForm();

    await fillFields({ 'Class name (optional)': 'Sparring', Spots: '501' });
    await pressButton('Add to schedule');

    expect(await screen.findByText('Enter 500 or less')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sparring')).toBeOnTheScreen();
  });

  test('is refused when its last date precedes its first date', async () => {
    const gym = await renderNewTemplateForm();
    await checkWeekday('Monday');

    await pressButton('Set a first or last date');
    await pickDateTime('Last date', (await getGymTime(gym, { days: 7 })).date);
    await pickDateTime('First date', (await getGymTime(gym, { days: 14 })).date);
    await pressButton('Add to schedule');

    expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  });

  test('keeps its input when it is saved offline', async () => {
    await renderNewTemplateForm();
    await checkWeekday('Monday');
    await selectOption('Instructor', 'Maria Santos');

    setOnline(false);
    await pressButton('Add to schedule');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
  });
});

describe('an existing template', () => {
  /** Opens a template whose first session, today at 18:00, has two booked members. */
  async function renderEditForm() {
    const gym = await createGym(server);
    const template = await createClassTemplate(gym, { title: 'Clinch' });
    const sessions = await listSessions(gym);
    await addBookedMember(gym, sessions[0]!.id);
    await addBookedMember(gym, sessions[0]!.id);
    await renderTemplateList(gym);
    await pressButton(/10 spots/);
    return { gym, template, sessionCount: sessions.length };
  }

  test('previews a new start time without saving it', async () => {
    const { gym, sessionCount } = await renderEditForm();

    await pickDateTime('Starts', '18:30');

    expect(
      await screen.findByText(
        `${sessionCount} upcoming classes move to 18:30. 2 people keep their booking or waitlist place and are notified.`,
      ),
    ).toBeOnTheScreen();
    expect(await listClassTemplates(gym)).toMatchObject([{ start_time: '18:00' }]);
  });

  test('shows a saved change in the list', async () => {
    await renderEditForm();

    await fillFields({ Spots: '14' });
    await pressButton('Save changes');

    expect(await screen.findByText('14 spots')).toBeOnTheScreen();
  });

  test('keeps a change that another admin made while the form was open', async () => {
    const { gym, template } = await renderEditForm();
    await updateClassTemplate({
      client: gym.admin.client,
      path: { id: template.id },
      body: { room: 'Ring room' },
    });

    await fillFields({ Spots: '14' });
    await pressButton('Save changes');

    expect(await screen.findByText('14 spots · Ring room')).toBeOnTheScreen();
  });

  test('reports a session that keeps more spots than the new capacity', async () => {
    await renderEditForm();

    await fillFields({ Spots: '1' });

    expect(await screen.findByText(/1 class keeps more spots/)).toBeOnTheScreen();
  });

  test('saves a change that cancels a session only after confirmation', async () => {
    const { gym } = await renderEditForm();
    await pickDateTime('Starts', '07:00');

    await pressButton('Save changes');
    const sheet = await screen.findByLabelText('Save these changes?');
    expect(within(sheet).getByText(/1 upcoming class will be cancelled/)).toBeOnTheScreen();
    expect(await listClassTemplates(gym)).toMatchObject([{ start_time: '18:00' }]);

    await pressButton('Save anyway');
    await screen.findByRole('heading', { name: 'Class templates' });
    expect(await listClassTemplates(gym)).toMatchObject([{ start_time: '07:00' }]);
  });

  test('asks before discarding unsaved changes', async () => {
    await renderEditForm();

    await fillFields({ Spots: '14' });
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is duplicated with its details', async () => {
    const { gym } = await renderEditForm();

    await pressButton('Duplicate');
    await checkWeekday('Sunday');
    await pressButton('Add to schedule');

    await screen.findByRole('heading', { name: 'Class templates' });
    expect(await listClassTemplates(gym)).toMatchObject([{ title: 'Clinch' }, { title: 'Clinch' }]);
  });

  test('names the people who lose a booking before it is deleted', async () => {
    await renderEditForm();

    await pressButton('Delete');

    expect(
      await screen.findByText(/2 people lose their booking or waitlist place/),
    ).toBeOnTheScreen();
  });

  test('is deleted without a question about unsaved changes', async () => {
    await renderEditForm();
    await fillFields({ Spots: '14' });

    await pressButton('Delete');
    await pressButton('Delete template');

    expect(await screen.findByText('No weekly classes yet')).toBeOnTheScreen();
  });
});
