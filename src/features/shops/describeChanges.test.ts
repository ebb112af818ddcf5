import { createI18n } from "@/i18n/createI18n";
import { buildShopSuggestion } from "@/test-utils/shopFactories";
import { describeChanges } from "./describeChanges";

const { t } = createI18n("en");
const { previous } = buildShopSuggestion();

it("shows a missing value as not listed", () => {
  expect(describeChanges(t, { phone: "+998712000101" }, previous)).toEqual([
    { label: "Phone", oldValue: "Not listed", newValue: "+998 71 200 01 01" },
  ]);
});

it("groups the weekdays that change alike, and omits the others", () => {
  const shortDay = [{ opens_at: "09:00", closes_at: "17:00" }];
  const hours = { ...previous.hours, thursday: shortDay, friday: shortDay, saturday: [] };
  expect(describeChanges(t, { hours }, previous)).toEqual([
    { label: "Thursday – Friday", oldValue: "09:00–19:00", newValue: "09:00–17:00" },
    { label: "Saturday", oldValue: "10:00–14:00", newValue: "Day off" },
  ]);
});

it("gives the distance of a move", () => {
  const changes = { lat: previous.lat + 0.001, lng: previous.lng };
  expect(describeChanges(t, changes, previous)).toMatchObject([{ newValue: "Moved by 111 m" }]);
});

it("omits the empty fields of a new shop", () => {
  expect(describeChanges(t, { address: "Muqimiy 44", phone: null }, null)).toEqual([
    { label: "Address", newValue: "Muqimiy 44" },
  ]);
});
