import { z } from "zod";

export const tradeSchema = z
  .enum([
    "plumber",
    "electrician",
    "welder",
    "air_conditioning",
    "carpenter",
    "painter",
    "appliance",
    "general_laborer",
    "day_laborer",
  ])
  .meta({ id: "Trade" });
export type Trade = z.infer<typeof tradeSchema>;
