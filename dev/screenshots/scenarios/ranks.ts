import { createGym } from '../../testing/api/gyms';
import { captureScreen, expect, test } from '../fixtures';
import { REQUEST_STATES } from '../requestStates';

test('own belt', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.student, { link: 'matspot://progress' });
  await page.getByRole('button', { name: t('ranks:history.title') }).click();
  await page.getByText('White belt').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-awards');
});

test('editing a system', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin);
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await page.getByRole('button', { name: t('ranks:title') }).click();
  await captureScreen(page, 'overview');

  await page.getByRole('button', { name: 'Adults' }).click();
  await captureScreen(page, 'editor', { isFullHeight: true });

  await page.getByRole('button', { name: t('ranks:delete.label') }).click();
  await captureScreen(page, 'delete');

  await page.getByRole('button', { name: t('ui:cancel') }).click();
  await page.getByText('Blue belt', { exact: true }).click();
  await captureScreen(page, 'rank-sheet');
});

test('awarding a member', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.admin);
  await page.getByRole('button', { name: t('attendance:sessions.title') }).click();
  await page.getByRole('button', { name: t('manage:members.title') }).click();
  await captureScreen(page, 'members');

  await page.getByRole('button', { name: 'Alex Kim' }).first().click();
  await page.getByRole('button', { name: t('ranks:history.title') }).click();
  await captureScreen(page, 'member', { isFullHeight: true });

  for (const mode of ['award', 'existing'] as const) {
    await page.getByRole('button', { name: t(`ranks:${mode}.title`) }).click();
    await captureScreen(page, mode);
    await page.getByRole('button', { name: t('ui:back'), exact: true }).click();
  }
  await page
    .getByRole('button', { name: t('ranks:undo.label', { belt: 'Blue belt' }), exact: true })
    .click();
  await captureScreen(page, 'undo');
});

test('grading event', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.trainer, { link: 'matspot://events' });
  await page.getByRole('button', { name: 'Belt grading' }).click();
  await page.getByRole('button', { name: t('ranks:grading.title') }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'grading');
});

test('setting up ranks', async ({ server, openApp, t }) => {
  const page = await openApp((await createGym(server)).admin);
  await page.getByRole('tab', { name: t('tabs.Manage') }).click();
  await page.getByRole('button', { name: t('ranks:menuHint') }).click();
  await captureScreen(page, 'empty');

  await page.getByRole('button', { name: t('ranks:empty.action') }).click();
  await captureScreen(page, 'presets');

  await page.getByRole('button', { name: t('ranks:presets.bjjChildren.title') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'children-preset');

  await page.getByRole('button', { name: t('ranks:editor.submit') }).click();
  await expect(page.getByText(t('ranks:candidates.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'no-candidates');
});

for (const [name, interceptRequests] of REQUEST_STATES) {
  test(name, async ({ demo, openApp, t }) => {
    const page = await openApp(demo.trainer);
    await interceptRequests(page, /\/rank-systems$/);
    await page.getByRole('button', { name: t('attendance:sessions.title') }).click();
    await page.getByRole('button', { name: t('ranks:title') }).click();
    await captureScreen(page, name);
  });
}
