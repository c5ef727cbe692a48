import * as api from '../../../mobile/src/api/generated';
import { createClassTemplate } from './classTemplates';
import type { TestGym } from './gyms';
import { listSessions } from './sessions';
import type { TestUser } from './users';

export interface TemplateWithSessions {
  templateId: string;
  /** The template's generated sessions, earliest first. */
  sessions: [api.Session, api.Session, ...api.Session[]];
  /** The deep link to the first session. */
  link: string;
}

/** Creates a class template and returns it with its sessions. */
export async function createTemplateWithSessions(
  gym: TestGym,
  fields?: Partial<api.CreateClassTemplateRequest>,
): Promise<TemplateWithSessions> {
  const { id: templateId } = await createClassTemplate(gym, fields);
  const gymSessions = await listSessions(gym);
  const [first, second, ...rest] = gymSessions.filter(
    ({ template_id }) => template_id === templateId,
  );
  if (!first || !second) throw new Error(`template ${templateId} has fewer than 2 sessions`);
  return { templateId, sessions: [first, second, ...rest], link: `matspot://sessions/${first.id}` };
}

export async function createRecurringBooking(user: TestUser, templateId: string): Promise<void> {
  await api.createRecurringBooking({ client: user.client, path: { id: templateId } });
}

export async function countUpcomingBookings(user: TestUser): Promise<number> {
  const { data } = await api.listMyBookings({ client: user.client });
  return data.items.length;
}
