import type { Route } from "../http/defineRoute.ts";
import type { Job } from "../jobs.ts";
import { accountSettingsRoutes } from "./accountSettings/routes.ts";
import { purgeExpiredCredentialsJob } from "./auth/jobs.ts";
import { authRoutes } from "./auth/routes.ts";
import { contactRoutes } from "./contacts/routes.ts";
import { logDeletionsJob, purgeRetainedPhonesJob } from "./deletion/jobs.ts";
import { deletionRoutes } from "./deletion/routes.ts";
import { updateCityIndexesJob } from "./geocoding/jobs.ts";
import { geocodingRoutes } from "./geocoding/routes.ts";
import { healthRoutes } from "./health/routes.ts";
import { hideRoutes } from "./hides/routes.ts";
import { blockRoutes } from "./moderation/blockRoutes.ts";
import { reportRoutes } from "./moderation/reportRoutes.ts";
import { moderationRoutes } from "./moderation/routes.ts";
import { standingRoutes } from "./moderation/standingRoutes.ts";
import { purgeSeenNoticesJob } from "./notices/jobs.ts";
import { noticeRoutes } from "./notices/routes.ts";
import { orderDetailsRoutes } from "./orderDetails/routes.ts";
import { orderRoutes } from "./orders/routes.ts";
import { deletionPageRoutes } from "./pages/deletionRoutes.ts";
import { informationPageRoutes } from "./pages/informationRoutes.ts";
import { sharingRoutes } from "./pages/sharingRoutes.ts";
import { purgePhotosJob } from "./photos/jobs.ts";
import { photoRoutes } from "./photos/routes.ts";
import { placeRoutes } from "./places/routes.ts";
import { profileRoutes } from "./profiles/routes.ts";
import { sendOrderRemindersJob } from "./reminders/jobs.ts";
import { reviewRoutes } from "./reviews/routes.ts";
import { savedWorkerRoutes } from "./savedWorkers/routes.ts";
import { searchRoutes } from "./search/routes.ts";
import { shopRoutes } from "./shops/routes.ts";
import { shopSuggestionRoutes } from "./shopSuggestions/routes.ts";
import { purgeInteractionsJob } from "./statistics/jobs.ts";
import { statisticsRoutes } from "./statistics/routes.ts";
import { supportRoutes } from "./support/routes.ts";
import { translatePendingDescriptionsJob } from "./translations/jobs.ts";
import { workerRoutes } from "./workers/routes.ts";

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountSettingsRoutes,
  ...placeRoutes,
  ...photoRoutes,
  ...searchRoutes,
  ...profileRoutes,
  ...workerRoutes,
  ...orderRoutes,
  ...orderDetailsRoutes,
  ...noticeRoutes,
  ...contactRoutes,
  ...reviewRoutes,
  ...hideRoutes,
  ...reportRoutes,
  ...blockRoutes,
  ...standingRoutes,
  ...moderationRoutes,
  ...deletionRoutes,
  ...supportRoutes,
  ...shopRoutes,
  ...shopSuggestionRoutes,
  ...geocodingRoutes,
  ...savedWorkerRoutes,
  ...sharingRoutes,
  ...informationPageRoutes,
  ...deletionPageRoutes,
  ...statisticsRoutes,
];

export const jobs: Job[] = [
  logDeletionsJob,
  purgeExpiredCredentialsJob,
  purgeInteractionsJob,
  purgePhotosJob,
  purgeRetainedPhonesJob,
  purgeSeenNoticesJob,
  sendOrderRemindersJob,
  translatePendingDescriptionsJob,
  updateCityIndexesJob,
];
