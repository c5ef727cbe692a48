import * as api from '../../../mobile/src/api/generated';
import { getGymTime, type TestGym } from './gyms';
import { DEFAULT_CLASS_FIELDS } from './sessions';

/** Creates a template, by default Muay Thai at 18:00 on today's weekday, taught by the admin. */
export async function createClassTemplate(
  gym: TestGym,
  fields: Partial<api.CreateClassTemplateRequest> = {},
): Promise<api.ClassTemplate> {
  const { weekday } = await getGymTime(gym);
  const { data } = await api.createClassTemplate({
    client: gym.admin.client,
    path: { id: gym.id },
    body: { ...DEFAULT_CLASS_FIELDS, weekday, instructor_id: gym.admin.id, ...fields },
  });
  return data;
}

export async function listClassTemplates(gym: TestGym): Promise<api.ClassTemplate[]> {
  const { data } = await api.listClassTemplates({ client: gym.admin.client, path: { id: gym.id } });
  return data.items;
}
