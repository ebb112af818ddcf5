import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { buildWorkerProfile, createWorker, type TestUser } from "../../../test/factories.ts";
import { waitForever } from "../../../test/faults/httpStub.ts";
import { setUpTestServer, startTestServer } from "../../../test/testServer.ts";
import type { Translator } from "../../adapters/translator.ts";
import {
  localizeDescription,
  PENDING_RETRY_DELAY_MS,
  translatePendingDescriptions,
} from "./service.ts";
import {
  BREAKER_COOLDOWN_MS,
  MAX_CONCURRENT_TRANSLATIONS,
  TEXT_FAILURE_THRESHOLD,
  TRANSLATOR_FAILURE_THRESHOLD,
} from "./translationScheduler.ts";

const RUSSIAN_TEXT = "Устраняю течи и меняю трубы 🔧";
const EDITED_TEXT = "Устанавливаю смесители и бойлеры.";
const CYRILLIC_UZBEK_TEXT = "Қувурларни тез алмаштираман";
const LATIN_UZBEK_TEXT = "Quvurlarni tez almashtiraman";

const translateText = vi.fn<Translator["translateText"]>();
const server = setUpTestServer(() => ({ translator: { translateText } }));
let worker: TestUser;

beforeEach(async () => {
  translateText
    .mockReset()
    .mockImplementation(async (text, _source, target) => `${target}: ${text}`);
  worker = await createRussianWorker();
});

const createRussianWorker = () =>
  createWorker(server, { description: RUSSIAN_TEXT, description_lang: "ru" });

const createRussianWorkers = (length: number) =>
  Promise.all(Array.from({ length }, createRussianWorker));

async function readProfile(language = "en", workerId = worker.id) {
  const request = worker.api.get(`/workers/${workerId}`).set("Accept-Language", language);
  return (await request.expect(200)).body;
}

function editDescription(description: string, description_lang: "ru" | "uz" = "ru") {
  const profile = buildWorkerProfile({ description, description_lang });
  return worker.api.put("/account/worker-profile").send(profile).expect(200);
}

/** Makes the next translation wait. The result ends it with the given text. */
function deferNextTranslation() {
  let resolveTranslation: (text: string) => void;
  const translation = new Promise<string>((resolve) => (resolveTranslation = resolve));
  translateText.mockReturnValueOnce(translation);
  return (text: string) => resolveTranslation(text);
}

describe("reading a profile", () => {
  it("returns the translation with the original", async () => {
    expect(await readProfile()).toMatchObject({
      description: `en: ${RUSSIAN_TEXT}`,
      original_description: RUSSIAN_TEXT,
      description_lang: "ru",
      translation_unavailable: false,
    });
  });

  it("returns the original to a reader of its language", async () => {
    expect(await readProfile("ru")).toMatchObject({
      description: RUSSIAN_TEXT,
      translation_unavailable: false,
    });
  });

  it("translates once for many readers", async () => {
    await Promise.all(Array.from({ length: 20 }, () => readProfile()));
    await readProfile();
    expect(translateText).toHaveBeenCalledOnce();
  });

  it("translates again after an edit", async () => {
    await readProfile();
    await editDescription(EDITED_TEXT);
    expect((await readProfile()).description).toBe(`en: ${EDITED_TEXT}`);
  });

  it("translates again after a change of the description's language", async () => {
    await readProfile();
    await editDescription(RUSSIAN_TEXT, "uz");
    await readProfile();
    expect(translateText).toHaveBeenLastCalledWith(expect.any(String), "uz", "en");
  });

  it("transliterates Uzbek Cyrillic for readers of Uzbek", async () => {
    await editDescription(CYRILLIC_UZBEK_TEXT, "uz");
    expect(await readProfile("uz")).toMatchObject({
      description: LATIN_UZBEK_TEXT,
      original_description: CYRILLIC_UZBEK_TEXT,
      translation_unavailable: false,
    });
  });

  it("sends Uzbek to the translator in Latin script", async () => {
    await editDescription(CYRILLIC_UZBEK_TEXT, "uz");
    await readProfile();
    expect(translateText).toHaveBeenCalledWith(LATIN_UZBEK_TEXT, "uz", "en");
  });

  it("returns the original without a translator", async () => {
    const plainServer = await startTestServer(server.context.settings.databaseUrl);
    const source = { id: worker.id, description: RUSSIAN_TEXT, description_lang: "ru" } as const;
    const result = await localizeDescription(plainServer.context, source, "en");
    await plainServer.close();
    expect(result).toMatchObject({ description: RUSSIAN_TEXT, translation_unavailable: true });
  });
});

describe("an objectionable translation", () => {
  beforeEach(() => {
    translateText.mockResolvedValue("I fix your fucking pipes");
  });

  it("leaves the reader with the original", async () => {
    expect(await readProfile()).toMatchObject({
      description: RUSSIAN_TEXT,
      translation_unavailable: true,
    });
  });

  it("is not served from storage", async () => {
    await translatePendingDescriptions(server.context);
    expect((await readProfile()).translation_unavailable).toBe(true);
  });

  it("is not requested again", async () => {
    await readProfile();
    await readProfile();
    expect(translateText).toHaveBeenCalledOnce();
  });
});

it("deletes translations with the account", async () => {
  await readProfile();
  await deleteAccount(server, worker);
  const [rows] = await server.pool.query("SELECT text FROM description_translations");
  expect(rows).toEqual([]);
});

describe("a slow translator", () => {
  it("leaves the reader with the original", async () => {
    translateText.mockImplementation(waitForever);
    expect(await readProfile()).toMatchObject({
      description: RUSSIAN_TEXT,
      translation_unavailable: true,
    });
  });

  it("serves the next reader with the late result", async () => {
    const finishTranslation = deferNextTranslation();
    await readProfile();
    finishTranslation("late translation");
    expect((await readProfile()).description).toBe("late translation");
  });

  it("does not overwrite the translation of a newer text", async () => {
    const finishTranslation = deferNextTranslation();
    const source = { id: worker.id, description: RUSSIAN_TEXT, description_lang: "ru" } as const;
    await readProfile();
    await editDescription(EDITED_TEXT);
    await readProfile();

    const oldRead = localizeDescription(server.context, source, "en");
    finishTranslation("outdated translation");
    await oldRead;
    const [rows] = await server.pool.query("SELECT text FROM description_translations");
    expect(rows).toEqual([{ text: `en: ${EDITED_TEXT}` }]);
  });

  it("receives a bounded number of concurrent requests", async () => {
    translateText.mockImplementation(waitForever);
    const workers = await createRussianWorkers(MAX_CONCURRENT_TRANSLATIONS * 2);
    await Promise.all(workers.map(({ id }) => readProfile("en", id)));
    expect(translateText).toHaveBeenCalledTimes(MAX_CONCURRENT_TRANSLATIONS);
  });
});

describe("a failing translator", () => {
  async function readManyProfilesDuringOutage() {
    translateText.mockRejectedValue(new Error("translator is down"));
    for (const { id } of await createRussianWorkers(TRANSLATOR_FAILURE_THRESHOLD * 2)) {
      await readProfile("en", id);
    }
  }

  it("is asked again by the next reader", async () => {
    translateText.mockRejectedValueOnce(new Error("translator is down"));
    expect((await readProfile()).translation_unavailable).toBe(true);
    expect((await readProfile()).translation_unavailable).toBe(false);
  });

  it("receives no requests after consecutive failures", async () => {
    await readManyProfilesDuringOutage();
    expect(translateText).toHaveBeenCalledTimes(TRANSLATOR_FAILURE_THRESHOLD);
  });

  it("is used again after the cooldown", async () => {
    await readManyProfilesDuringOutage();
    translateText.mockResolvedValue("recovered");
    vi.setSystemTime(Date.now() + BREAKER_COOLDOWN_MS);
    onTestFinished(() => void vi.useRealTimers());
    expect((await readProfile()).description).toBe("recovered");
  });

  it("is not paused for all texts by the readers of one", async () => {
    translateText.mockRejectedValue(new Error("translation is empty"));
    for (let index = 0; index < TRANSLATOR_FAILURE_THRESHOLD; index += 1) await readProfile();
    await readProfile("uz");
    expect(translateText).toHaveBeenCalledTimes(TEXT_FAILURE_THRESHOLD + 1);
  });
});

describe("the translation job", () => {
  const runJob = () => translatePendingDescriptions(server.context);

  it("translates into both other languages before anyone reads", async () => {
    await runJob();
    translateText.mockRejectedValue(new Error("translator is down"));
    expect((await readProfile("en")).description).toBe(`en: ${RUSSIAN_TEXT}`);
    expect((await readProfile("uz")).description).toBe(`uz: ${RUSSIAN_TEXT}`);
  });

  it("takes a translated description out of the queue", async () => {
    await runJob();
    const [rows] = await server.pool.query("SELECT is_translation_pending FROM worker_profiles");
    expect(rows).toEqual([{ is_translation_pending: 0 }]);
  });

  it("picks up an edit made during its run", async () => {
    translateText.mockImplementationOnce(async () => {
      await editDescription(EDITED_TEXT);
      return "outdated translation";
    });
    await runJob();
    await runJob();
    expect(translateText).toHaveBeenCalledWith(EDITED_TEXT, "ru", "en");
  });

  it("retries a failed description only after the delay", async () => {
    translateText.mockRejectedValue(new Error("translator is down"));
    await runJob();
    await runJob();
    expect(translateText).toHaveBeenCalledTimes(1);
    server.clock.advanceBy(PENDING_RETRY_DELAY_MS);
    await runJob();
    expect(translateText).toHaveBeenCalledTimes(2);
  });

  it("translates each description once when two instances run it", async () => {
    await createRussianWorkers(4);
    const { databaseUrl } = server.context.settings;
    const otherServer = await startTestServer(databaseUrl, { translator: { translateText } });
    await Promise.all([runJob(), translatePendingDescriptions(otherServer.context)]);
    await otherServer.close();
    expect(translateText).toHaveBeenCalledTimes(5 * 2);
  });
});
