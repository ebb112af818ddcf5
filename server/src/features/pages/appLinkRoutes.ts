import { ApiError } from "../../domain/errors.ts";
import { defineRoute, type FileResponse } from "../../http/defineRoute.ts";
import { WORKER_PAGE_PREFIX } from "../profiles/shareUrl.ts";

/** The Android package and the iOS bundle identifier, as in the app's app.config.ts. */
const APPLICATION_ID = "uz.yaqinusta.app";

function toJsonFile(document: object): FileResponse {
  return {
    content: Buffer.from(JSON.stringify(document)),
    contentType: ".json",
    cacheControl: "public, max-age=3600",
  };
}

export const appLinkRoutes = [
  defineRoute({
    method: "get",
    path: "/.well-known/assetlinks.json",
    operationId: "getAssetLinks",
    summary: "Lets Android open this host's worker links in the app",
    tags: [],
    access: "public",
    response: "file",
    async handle(_request, { settings }) {
      const fingerprints = settings.mobileApp.androidCertificateFingerprints;
      if (fingerprints.length === 0) throw new ApiError("not_found", "App Links are not set up");
      return toJsonFile([
        {
          relation: ["delegate_permission/common.handle_all_urls"],
          target: {
            namespace: "android_app",
            package_name: APPLICATION_ID,
            sha256_cert_fingerprints: fingerprints,
          },
        },
      ]);
    },
  }),
  defineRoute({
    method: "get",
    path: "/.well-known/apple-app-site-association",
    operationId: "getAppleAppSiteAssociation",
    summary: "Lets iOS open this host's worker links in the app",
    tags: [],
    access: "public",
    response: "file",
    async handle(_request, { settings }) {
      const { appleTeamId } = settings.mobileApp;
      if (!appleTeamId) throw new ApiError("not_found", "Universal Links are not set up");
      const app = {
        appIDs: [`${appleTeamId}.${APPLICATION_ID}`],
        components: [{ "/": `${WORKER_PAGE_PREFIX}*` }],
      };
      return toJsonFile({ applinks: { details: [app] } });
    },
  }),
];
