import { HELD_OUT_SET } from "@/test-utils/problemPhrases/heldOutSet";
import { SECOND_SET } from "@/test-utils/problemPhrases/secondSet";
import { TUNING_SET } from "@/test-utils/problemPhrases/tuningSet";
import { matchTrades } from "./matchTrades";

function splitPhrases(text: string) {
  return text.split(/[|\n]/).map((phrase) => phrase.trim());
}

describe("matchTrades", () => {
  it.each(["Kran oqyapti", "течёт кран", "кран оқяпти", "leaking tap", "techet kran"])(
    "understands %s in its language and script",
    (query) => expect(matchTrades(query)).toEqual(["plumber"]),
  );

  it.each([
    ["washing machine leaks", "appliance"],
    ["кондиционер течёт", "air_conditioning"],
    ["покрасить ворота", "painter"],
    ["заварить трубу", "welder"],
    ["потерял ключи", "carpenter"],
    ["water is coming through the ceiling", "plumber"],
    ["повесить телевизор", "general_laborer"],
    ["мелкий ремонт электропроводки", "electrician"],
    ["дома холодно", "plumber"],
  ])("ranks the deciding word of %s first", (query, trade) => {
    expect(matchTrades(query)[0]).toBe(trade);
  });

  it("lists a second trade that could do the job", () => {
    expect(matchTrades("paint the gate")).toEqual(["painter", "welder"]);
  });

  it.each(["розетками", "rozetkalarimiz", "sockets"])("accepts the ending of %s", (query) => {
    expect(matchTrades(query)).toEqual(["electrician"]);
  });

  it.each(["холодилник", "xaladelnik", "frigde", "dishwaser"])(
    "corrects the typo in %s",
    (query) => {
      expect(matchTrades(query)).toEqual(["appliance"]);
    },
  );

  it.each(["bo'yash", "boʻyash", "bo‘yash", "BOYASH"])("ignores the apostrophe in %s", (query) => {
    expect(matchTrades(query)).toEqual(["painter"]);
  });

  it("completes an unfinished last word", () => {
    expect(matchTrades("нужен сант")).toEqual(["plumber"]);
  });

  it("does not complete a finished word", () => {
    expect(matchTrades("сант ")).toEqual([]);
  });

  it.each(["", "  ", "🙂", "???", "tapestry"])("returns nothing for %j", (query) => {
    expect(matchTrades(query)).toEqual([]);
  });
});

describe.each(Object.entries({ TUNING_SET, SECOND_SET, HELD_OUT_SET }))(
  "accuracy on %s",
  (_name, { unrelated, ...phrasesByTrade }) => {
    it("ranks the labelled trade first for 90% of phrases", () => {
      const outcomes = Object.entries(phrasesByTrade).flatMap(([trade, phrases]) =>
        splitPhrases(phrases).map((phrase) => matchTrades(phrase)[0] === trade),
      );
      expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.9);
    });

    it("returns nothing for 90% of unrelated phrases", () => {
      const outcomes = splitPhrases(unrelated).map((phrase) => matchTrades(phrase).length === 0);
      expect(outcomes.filter(Boolean).length / outcomes.length).toBeGreaterThanOrEqual(0.9);
    });
  },
);
