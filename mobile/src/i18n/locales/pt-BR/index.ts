import announcements from './announcements.json';
import attendance from './attendance.json';
import auth from './auth.json';
import calendar from './calendar.json';
import closures from './closures.json';
import common from './common.json';
import discover from './discover.json';
import errors from './errors.json';
import events from './events.json';
import family from './family.json';
import gyms from './gyms.json';
import home from './home.json';
import insights from './insights.json';
import manage from './manage.json';
import notifications from './notifications.json';
import progress from './progress.json';
import ranks from './ranks.json';
import recurring from './recurring.json';
import schedule from './schedule.json';
import settings from './settings.json';
import templates from './templates.json';
import ui from './ui.json';

export const ptBR = {
  announcements,
  attendance,
  auth,
  calendar,
  closures,
  common,
  discover,
  errors,
  events,
  family,
  gyms,
  home,
  insights,
  manage,
  notifications,
  progress,
  ranks,
  recurring,
  schedule,
  settings,
  templates,
  ui,
};
