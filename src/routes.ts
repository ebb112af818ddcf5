import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type {
  Shop,
  ShopChanges,
  ShopFields,
  ShopType,
  Trade,
  WorkerCard,
  WorkerDetails,
} from "./api/generated/endpoints";
import type { WorkerSection } from "./features/workerSetup/sections";
import type { Coordinates } from "./utils/geography";

export type SearchStackParams = {
  Home: undefined;
  Results: { trade: Trade; isAvailableOnly?: boolean };
};

export type TabParams = {
  Search: NavigatorScreenParams<SearchStackParams> | undefined;
  Shops: { type: ShopType } | undefined;
  Orders: undefined;
  Work: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Language: undefined;
  Phone: undefined;
  Code: { phone: string };
  AccountLoading: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LocationPicker: undefined;
  /** Open it with `usePointPicker`, which returns the point. */
  PointPicker: { callerId: string; title: string; initialPoint: Coordinates | null; note?: string };
  /** `card` fills the screen until the profile has loaded. */
  WorkerProfile: { workerId: string; card?: WorkerCard; trade?: Trade };
  /** The three steps for a new worker, or the profile's sections for an existing one. */
  WorkerSetup: { wasInterrupted?: boolean } | undefined;
  WorkerSection: { section: WorkerSection; wasInterrupted?: boolean };
  WorkAreaPicker: { area: Coordinates | null; radiusKm: number };
  SavedWorkers: undefined;
  Order: { orderId: string };
  ReviewComposer: { orderId: string; wasInterrupted?: boolean };
  PhotoViewer: { photoUrl: string; caption: string };
  /** The viewer. `photoCount` includes the photos of pages that have not loaded. */
  ReviewPhotos: { workerId: string; photoUrl: string; maxStars?: number; photoCount?: number };
  ReviewGallery: { workerId: string; photoCount: number };
  WorkPhotoViewer: { worker: WorkerDetails; photoUrl: string };
  WorkPhotos: { wasInterrupted?: boolean } | undefined;
  MyCard: undefined;
  RecentCalls: undefined;
  /** `shop` fills the screen until the details have loaded. */
  ShopDetail: { shopId: string; shop?: Shop };
  /** Without `shop` it adds one. `suggestion` is what a moderator edits before applying it. */
  ShopForm: {
    shop?: { id: string; fields: ShopFields };
    suggestion?: { id: string; changes: ShopChanges };
  };
  Hidden: undefined;
  Blocked: undefined;
  Standing: undefined;
  Moderation: undefined;
  ModeratedUser: { userId: string; isFromLookup?: boolean };
  DeleteAccount: undefined;
  About: undefined;
  Legal: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
