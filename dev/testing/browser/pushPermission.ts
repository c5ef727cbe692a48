import type { Page } from '@playwright/test';
import type { PushPermission } from '../../../mobile/src/services/notifications';

import { PUSH_PERMISSION_KEY } from '../../preview/services/notifications';

/** Sets the notification permission that the preview reports. Call it in beforeLaunch. */
export async function setPushPermission(page: Page, permission: PushPermission): Promise<void> {
  await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
    key: PUSH_PERMISSION_KEY,
    value: permission,
  });
}
