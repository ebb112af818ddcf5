import { tradeSchema, type Trade } from "../../src/domain/trade.ts";

export type Subject = Trade | "portrait";

export interface Drawing {
  subject: Subject;
  sceneIndex: number;
  svg: string;
}

export function drawCatalog(): Drawing[] {
  return [...tradeSchema.options, "portrait" as const].flatMap((subject, subjectIndex) =>
    [0, 1, 2, 3].map((sceneIndex) => ({
      subject,
      sceneIndex,
      svg: `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><rect width="800" height="600" fill="hsl(${subjectIndex * 36 + sceneIndex * 50},35%,72%)"/></svg>`,
    })),
  );
}
