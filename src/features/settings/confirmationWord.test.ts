import { matchesConfirmationWord } from "./confirmationWord";

it("ignores case and surrounding spaces", () => {
  expect(matchesConfirmationWord(" delete ", "DELETE")).toBe(true);
});

it.each(["o'chirish", "O‘CHIRISH", "o`chirish", "ochirish"])(
  "ignores the apostrophe of %s",
  (input) => {
    expect(matchesConfirmationWord(input, "OʻCHIRISH")).toBe(true);
  },
);

it.each([
  ["udalit'", "УДАЛИТЬ"],
  ["ЎЧИРИШ", "OʻCHIRISH"],
])("accepts %s, in the other script, for %s", (input, word) => {
  expect(matchesConfirmationWord(input, word)).toBe(true);
});

it.each(["", "delet", "do not delete", "удалить"])("refuses %j", (input) => {
  expect(matchesConfirmationWord(input, "DELETE")).toBe(false);
});
