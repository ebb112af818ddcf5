import { z } from "zod";
import { workerCardSchema } from "../workers/workerCard.ts";

export const savedWorkerSchema = workerCardSchema
  .extend({ is_taking_orders: z.boolean() })
  .meta({ id: "SavedWorker" });
export type SavedWorker = z.infer<typeof savedWorkerSchema>;
