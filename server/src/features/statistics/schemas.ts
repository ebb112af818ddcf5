import { z } from "zod";

const interactionKindSchema = z.enum(["view", "call"]).meta({ id: "InteractionKind" });
export type InteractionKind = z.infer<typeof interactionKindSchema>;

export const interactionInputSchema = z
  .object({ kind: interactionKindSchema })
  .meta({ id: "InteractionInput" });

export const dailyStatisticsSchema = z
  .object({
    date: z.iso.date().meta({ description: "In the time zone of the worker's city" }),
    view_count: z.int().meta({ description: "People who opened the profile" }),
    call_count: z.int().meta({ description: "People who tapped Call" }),
    order_count: z.int().meta({ description: "Orders recorded, whatever their state is now" }),
  })
  .meta({ id: "DailyStatistics" });

export const workerStatisticsSchema = z
  .object({
    days: z.array(dailyStatisticsSchema).meta({ description: "Seven days, ending today" }),
  })
  .meta({ id: "WorkerStatistics" });
export type WorkerStatistics = z.infer<typeof workerStatisticsSchema>;
