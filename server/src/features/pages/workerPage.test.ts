import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createUser, createWorker, TASHKENT } from "../../../test/factories.ts";
import { createParties, createReview } from "../../../test/orderFactories.ts";
import { createTestSettings, setUpTestServer } from "../../../test/testServer.ts";
import { updateAccount } from "../account/repository.ts";
import { PHOTO_SIZES } from "../photos/downloadService.ts";
import { updateWorkerProfile } from "../workers/repository.ts";

const PUBLIC_URL = "https://usta.example";
const FINGERPRINT = Array(32).fill("AB").join(":");

const server = setUpTestServer((databaseUrl) => {
  const settings = createTestSettings(databaseUrl);
  return {
    settings: {
      ...settings,
      publicUrl: PUBLIC_URL,
      trustedProxyCount: 1,
      rateLimits: {
        ...settings.rateLimits,
        pagesPerAddress: { ...settings.rateLimits.pagesPerAddress, points: 3 },
      },
      mobileApp: {
        ...settings.mobileApp,
        androidCertificateFingerprints: [FINGERPRINT],
        appleTeamId: "ABCDE12345",
      },
    },
  };
});

function fetchPage(workerId: string, language = "en") {
  return server.api.get(`/w/${workerId}`).set("Accept-Language", language);
}

describe("a worker's page", () => {
  it("is the profile's share_url", async () => {
    const { client, worker } = await createParties(server);
    const { body } = await client.api.get(`/workers/${worker.id}`);
    expect(body.share_url).toBe(`${PUBLIC_URL}/w/${worker.id}`);
  });

  it("shows the profile and its reviews without a session", async () => {
    const parties = await createParties(server);
    await createReview(server, parties, { stars: 4, comment: "Quick and tidy" });
    const { text } = await fetchPage(parties.worker.id).expect(200).expect("Content-Type", /html/);
    for (const part of ["Bahodir Karimov", "Plumber", "★ 4.0 · 1 review", "I fix leaks", "tidy"]) {
      expect(text).toContain(part);
    }
  });

  it("is in the reader's language", async () => {
    const { text } = await fetchPage((await createWorker(server)).id, "ru-RU,ru;q=0.9");
    expect(text).toContain("Сантехник");
  });

  it.each([
    ["uz", "★ 4,0 · 1 ta sharh"],
    ["uz-Cyrl", "★ 4,0 · 1 та шарҳ"],
    ["ru", "★ 4,0 · 1 отзыв<"],
  ])("formats the rating in %s", async (locale, expected) => {
    const parties = await createParties(server);
    await createReview(server, parties, { stars: 4 });
    expect((await fetchPage(parties.worker.id, locale)).text).toContain(expected);
  });

  it("keeps a Cyrillic description for a reader of Cyrillic", async () => {
    const description = "Қувурларни тез алмаштираман";
    const worker = await createWorker(server, { description, description_lang: "uz" });
    expect((await fetchPage(worker.id, "uz-Cyrl")).text).toContain(description);
  });

  it("converts a Latin description for a reader of Cyrillic, and offers the original", async () => {
    const description = "Quvurlarni tez almashtiraman";
    const worker = await createWorker(server, { description, description_lang: "uz" });
    expect((await fetchPage(worker.id, "uz-Cyrl")).text).toMatch(
      /Қувурларни тез алмаштираман.*<details>.*Бошқа алифбодан.*Quvurlarni tez almashtiraman/s,
    );
  });

  it("gives messengers a preview", async () => {
    const { text } = await fetchPage((await createWorker(server)).id);
    expect(text).toContain('<meta property="og:title" content="Bahodir Karimov">');
    expect(text).toContain('<meta property="og:description" content="Plumber · No reviews yet">');
  });

  it("links to the app and to both stores", async () => {
    const worker = await createWorker(server);
    const { playStoreUrl, appStoreUrl } = server.context.settings.mobileApp;
    const { text } = await fetchPage(worker.id);
    const links = [...text.matchAll(/<a [^>]*href="(.*?)"/g)].map((match) => match[1]);
    expect(links).toEqual([`yaqinusta://w/${worker.id}`, playStoreUrl, appStoreUrl]);
  });

  it("asks not to be indexed", async () => {
    const { text } = await fetchPage((await createWorker(server)).id);
    expect(text).toContain('<meta name="robots" content="noindex, nofollow">');
  });

  it("holds neither the phone number nor the position", async () => {
    const worker = await createWorker(server);
    const { text } = await fetchPage(worker.id);
    expect(text).not.toContain(worker.phone.slice(4));
    expect(text).not.toContain(TASHKENT.lng.toFixed(2));
  });

  it("omits a phone number typed into the description, and keeps a price", async () => {
    const description = "Call 90 123-45-67 or +998 (93) 765 43 21. From 150 000 soʻm.";
    const { text } = await fetchPage((await createWorker(server, { description })).id);
    expect(text).toContain("Call … or …. From 150 000 soʻm.");
  });

  it("escapes what users typed", async () => {
    const markup = '"><script>alert(1)</script>';
    const parties = await createParties(server, { description: markup });
    await updateAccount(server.pool, parties.worker.id, { display_name: markup });
    await createReview(server, parties, { comment: markup });
    const { text } = await fetchPage(parties.worker.id);
    expect(text).toContain("&quot;&gt;&lt;script&gt;");
    expect(text).not.toContain("<script");
  });

  it("weighs under 100 KB with the longest texts and all its photos", async () => {
    const parties = await createParties(server, { description: "ж".repeat(2000) });
    for (let index = 0; index < 6; index += 1) {
      await createReview(server, parties, { comment: "ж".repeat(1000) });
    }
    const { text } = await fetchPage(parties.worker.id);
    const maxPhotoBytes =
      PHOTO_SIZES.cover.maxBytes +
      PHOTO_SIZES.tile.maxBytes * (1 + text.match(/size=tile/g)!.length);
    expect(Buffer.byteLength(text) + maxPhotoBytes).toBeLessThan(100_000);
  });

  it("is a 404 page for a suspended profile", async () => {
    const worker = await createWorker(server);
    await updateWorkerProfile(server.pool, worker.id, { status: "suspended" });
    const { text } = await fetchPage(worker.id).expect(404).expect("Content-Type", /html/);
    expect(text).not.toContain("Bahodir");
  });

  it.each([
    ["an unknown id", async () => randomUUID()],
    ["a malformed id", async () => "worker"],
    ["a client's id", async () => (await createUser(server)).id],
  ])("is a 404 page for %s", async (_name, createId) => {
    const { text } = await fetchPage(await createId()).expect(404);
    expect(text).toContain("This page isn’t available");
  });

  it("limits the rate of one address", async () => {
    const { id } = await createWorker(server);
    for (let index = 0; index < 3; index += 1) await fetchPage(id).expect(200);
    expect((await fetchPage(id)).status).toBe(429);
  });

  it("counts the addresses of one IPv6 /64 together", async () => {
    const { id } = await createWorker(server);
    const fetchFrom = (host: number) => fetchPage(id).set("X-Forwarded-For", `2001:db8::${host}`);
    for (const host of [1, 2, 3]) await fetchFrom(host).expect(200);
    expect((await fetchFrom(4)).status).toBe(429);
  });
});

it("invites a worker to both stores", async () => {
  const { text } = await server.api.get("/join").expect(200);
  expect(text).toMatch(/Google Play.*App Store/s);
});

it("names the Android certificate for App Links", async () => {
  const { body } = await server.api.get("/.well-known/assetlinks.json").expect(200);
  expect(body[0].target).toEqual({
    namespace: "android_app",
    package_name: "uz.yaqinusta.app",
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

it("claims only worker links for Universal Links", async () => {
  const { body } = await server.api.get("/.well-known/apple-app-site-association").expect(200);
  expect(body.applinks.details).toEqual([
    { appIDs: ["ABCDE12345.uz.yaqinusta.app"], components: [{ "/": "/w/*" }] },
  ]);
});
