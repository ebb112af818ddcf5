import type { OwnWorkerProfile } from "@/api/generated/endpoints";

export interface ChecklistItem {
  name: "photo" | "hours" | "price" | "review";
  isDone: boolean;
}

export function buildChecklist(profile: OwnWorkerProfile, reviewCount: number): ChecklistItem[] {
  return [
    { name: "photo", isDone: profile.photo_url !== null },
    { name: "hours", isDone: profile.working_hours !== null },
    { name: "price", isDone: profile.price_from !== null },
    { name: "review", isDone: reviewCount > 0 },
  ];
}
