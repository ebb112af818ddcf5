import legal from "../../../../server/src/legal/en.json";
import auth from "./auth.json";
import common from "./common.json";
import errors from "./errors.json";
import formats from "./formats.json";
import hours from "./hours.json";
import location from "./location.json";
import moderation from "./moderation.json";
import offline from "./offline.json";
import orders from "./orders.json";
import photos from "./photos.json";
import problems from "./problems.json";
import profile from "./profile.json";
import reviews from "./reviews.json";
import search from "./search.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import shops from "./shops.json";
import standing from "./standing.json";
import tabs from "./tabs.json";
import trades from "./trades.json";
import work from "./work.json";
import workers from "./workers.json";
import workerSetup from "./workerSetup.json";

export const en = {
  auth,
  common,
  errors,
  formats,
  hours,
  legal,
  location,
  moderation,
  offline,
  orders,
  photos,
  problems,
  profile,
  reviews,
  search,
  settings,
  sharing,
  shops,
  standing,
  tabs,
  trades,
  work,
  workerSetup,
  workers,
};
