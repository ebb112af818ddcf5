import { defineRoute } from "../../http/defineRoute.ts";
import { markNoticesAnnounced, markNoticesSeen, selectUnseenNotices } from "./repository.ts";
import { noticeIdsSchema, noticeListSchema } from "./schemas.ts";

export const noticeRoutes = [
  defineRoute({
    method: "get",
    path: "/notices",
    operationId: "listNotices",
    summary: "The newest 100 changes that the user has not seen, newest first",
    tags: ["Notices", "Orders"],
    access: "user",
    response: noticeListSchema,
    handle: async ({ session }, { pool }) => ({
      items: await selectUnseenNotices(pool, session.userId),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/notices/announced",
    operationId: "markNoticesAnnounced",
    summary: "Records that the app has announced these notices, so that it does so only once",
    tags: [],
    access: "user",
    body: noticeIdsSchema,
    response: "empty",
    handle: ({ session: { userId }, body }, { pool, clock }) =>
      markNoticesAnnounced(pool, { userId, noticeIds: body.notice_ids, now: clock.now() }),
  }),
  defineRoute({
    method: "post",
    path: "/notices/seen",
    operationId: "markNoticesSeen",
    summary: "Records that the user has seen these changes, which stops their SMS",
    tags: ["Notices"],
    access: "user",
    body: noticeIdsSchema,
    response: "empty",
    handle: ({ session: { userId }, body }, { pool, clock }) =>
      markNoticesSeen(pool, { userId, noticeIds: body.notice_ids, now: clock.now() }),
  }),
];
