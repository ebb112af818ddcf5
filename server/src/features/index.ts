import type { Route } from "../http/defineRoute.ts";
import type { Job } from "../jobs.ts";
import { accountRoutes } from "./account/routes.ts";
import { purgeExpiredCredentialsJob } from "./auth/jobs.ts";
import { authRoutes } from "./auth/routes.ts";
import { healthRoutes } from "./health/routes.ts";
import { purgePhotosJob } from "./photos/jobs.ts";
import { photoRoutes } from "./photos/routes.ts";
import { placeRoutes } from "./places/routes.ts";
import { searchRoutes } from "./search/routes.ts";
import { workerRoutes } from "./workers/routes.ts";

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...placeRoutes,
  ...photoRoutes,
  ...searchRoutes,
  ...workerRoutes,
];

export const jobs: Job[] = [purgeExpiredCredentialsJob, purgePhotosJob];
