import { EVERYONE, type AccessCases } from './access-case.ts';
import { accountsCases } from './cases/accounts.ts';
import { administrationCases } from './cases/administration.ts';
import { authCases } from './cases/auth.ts';
import { billingCases } from './cases/billing.ts';
import { catalogueCases } from './cases/catalogue.ts';
import { childrenCases } from './cases/children.ts';
import { coachingCases } from './cases/coaching.ts';
import { enrolmentsCases } from './cases/enrolments.ts';
import { eventsCases } from './cases/events.ts';
import { homeCases } from './cases/home.ts';
import { matchDayCases } from './cases/match-day.ts';
import { newsCases } from './cases/news.ts';
import { noticesCases } from './cases/notices.ts';
import { notificationsCases } from './cases/notifications.ts';
import { progressCases } from './cases/progress.ts';
import { reportsCases } from './cases/reports.ts';
import { scoringCases } from './cases/scoring.ts';
import { settingsCases } from './cases/settings.ts';
import { staffCases } from './cases/staff.ts';
import { waterPoloCases } from './cases/water-polo.ts';

export const accessTable: AccessCases = {
  'GET /health': { callers: EVERYONE },
  ...settingsCases,
  ...notificationsCases,
  ...authCases,
  ...childrenCases,
  ...catalogueCases,
  ...billingCases,
  ...enrolmentsCases,
  ...waterPoloCases,
  ...matchDayCases,
  ...scoringCases,
  ...coachingCases,
  ...progressCases,
  ...eventsCases,
  ...newsCases,
  ...noticesCases,
  ...staffCases,
  ...accountsCases,
  ...administrationCases,
  ...reportsCases,
  ...homeCases,
};
