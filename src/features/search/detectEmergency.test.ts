import { detectEmergency } from "./detectEmergency";

it.each([
  "пахнет газом",
  "запах газа от плиты",
  "утечка газа",
  "pahnet gazom",
  "gaz hidi kelyapti",
  "газ ҳиди",
  "gazning isi bor",
  "gaz sizib chiqyapti",
  "gaz xidi",
  "I smell gas",
  "gas leak",
  "угарный газ",
  "is gazi",
])("detects gas in %s", (query) => expect(detectEmergency(query)).toBe("gas"));

it.each([
  "пожар",
  "горит проводка",
  "розетка дымит",
  "загорелся щиток",
  "yong'in",
  "ёнғин",
  "uy yonyapti",
  "tutun chiqyapti",
  "fire",
  "the kitchen is on fire",
  "smoke from the socket",
  "pojar",
])("detects fire in %s", (query) => expect(detectEmergency(query)).toBe("fire"));

it.each([
  "",
  "ремонт газовой плиты",
  "gas stove repair",
  "gaz plita yonmayapti",
  "fireplace",
  "install a fire alarm",
  "smoke detector",
  "пожарная сигнализация",
  "пожарить шашлык",
  "не горит свет",
  "не горит розетка",
  "загорелась лампочка на котле",
  "uyda chiroq yonyapti",
  "почистить дымоход",
  "газон",
  "leaking tap",
  "yangi eshik",
  "dim light",
  "dim bulb in the hall",
])("detects nothing in %j", (query) => expect(detectEmergency(query)).toBeNull());
