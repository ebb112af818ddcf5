import type { WorkerField } from "@/store/workerDraftSlice";

/** The parts of a profile that are edited one at a time, and their fields. */
export const SECTION_FIELDS = {
  photo: ["photoUrl", "photoFileUri"],
  trades: ["trades"],
  description: ["description", "descriptionLanguage"],
  area: ["area", "radiusKm"],
  hours: ["hours"],
  price: ["price"],
  phone: ["showPhone"],
} as const satisfies Record<string, readonly WorkerField[]>;
export type WorkerSection = keyof typeof SECTION_FIELDS;

export const SETUP_STEPS = [
  { name: "trades", sections: ["trades"] },
  { name: "area", sections: ["area"] },
  { name: "about", sections: ["description", "hours", "photo", "price", "phone"] },
] as const satisfies { name: string; sections: readonly WorkerSection[] }[];
export type SetupStep = (typeof SETUP_STEPS)[number];

export function listFields(sections: readonly WorkerSection[]): WorkerField[] {
  return sections.flatMap((section) => SECTION_FIELDS[section]);
}
