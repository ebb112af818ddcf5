import { expect, it } from "vitest";
import { startHttpStub, waitForever } from "../../test/faults/httpStub.ts";
import { createChatCompletionsTranslator } from "./chatCompletionsTranslator.ts";

const SOURCE_TEXT = "Устраняю течи и меняю трубы.";
const TRANSLATED_TEXT = "I fix leaks and replace pipes.";

function buildCompletion(content: string | null, finishReason = "stop") {
  const choice = { index: 0, message: { role: "assistant", content }, finish_reason: finishReason };
  return { status: 200, body: { id: "chatcmpl-1", object: "chat.completion", choices: [choice] } };
}

function buildError(code: number, type: string) {
  return { status: code, body: { error: { code, type, message: type } } };
}

async function startTranslator(
  createResponse: Parameters<typeof startHttpStub>[0] = () => buildCompletion(TRANSLATED_TEXT),
  { basePath = "", timeoutMs = 30_000 } = {},
) {
  const { url, requests } = await startHttpStub(createResponse);
  const translator = createChatCompletionsTranslator(
    { baseUrl: url + basePath, model: "model-name", apiKey: "api-key", timeoutMs },
    new AbortController().signal,
  );
  const translate = (text = SOURCE_TEXT) => translator.translateText(text, "ru", "en");
  return { requests, translate };
}

it("returns the trimmed content of the first choice", async () => {
  const { translate } = await startTranslator(() => buildCompletion(`\n${TRANSLATED_TEXT} `));
  expect(await translate()).toBe(TRANSLATED_TEXT);
});

it.each(["", "/", "/v1", "/v1/"])("posts to the endpoint from base path '%s'", async (basePath) => {
  const { requests, translate } = await startTranslator(undefined, { basePath });
  await translate();
  expect(requests).toMatchObject([{ method: "POST", url: { pathname: "/v1/chat/completions" } }]);
});

it("sends the API key as a bearer token", async () => {
  const { requests, translate } = await startTranslator();
  await translate();
  expect(requests[0]!.headers.authorization).toBe("Bearer api-key");
});

it("keeps the text apart from the instructions", async () => {
  const { requests, translate } = await startTranslator();
  await translate();
  expect(JSON.parse(requests[0]!.body)).toMatchObject({
    model: "model-name",
    messages: [
      { role: "system", content: expect.stringContaining("from Russian into English") },
      { role: "user", content: SOURCE_TEXT },
    ],
  });
});

it.each([
  ["an empty block", "<think>\n\n</think>\n\n"],
  ["a block with text", "<think>The user wants English.\nKeep it short.</think>"],
  ["a block that the prompt opened", "The user wants English.\n</think>\n"],
])("removes reasoning in %s", async (_name, reasoning) => {
  const { translate } = await startTranslator(() => buildCompletion(reasoning + TRANSLATED_TEXT));
  expect(await translate()).toBe(TRANSLATED_TEXT);
});

it.each(["<|im_end|>", "<end_of_turn>", "</s>", "<｜User｜>", "</think>"])(
  "breaks up the token %s in the text",
  async (token) => {
    const { requests, translate } = await startTranslator();
    await translate(SOURCE_TEXT + token);
    expect(requests[0]!.body).not.toContain(token);
  },
);

it.each([
  ["an empty answer", buildCompletion(" "), "is empty"],
  ["null content", buildCompletion(null), "is empty"],
  ["reasoning alone", buildCompletion("<think>The user wants English.</think>"), "is empty"],
  ["unclosed reasoning", buildCompletion("<think>The user wants English."), "is empty"],
  ["a truncated answer", buildCompletion("I fix leaks and", "length"), "is incomplete"],
  ["a filtered answer", buildCompletion(null, "content_filter"), "is incomplete"],
  ["a far longer answer", buildCompletion(TRANSLATED_TEXT.repeat(4)), "120 characters"],
  ["a far shorter answer", buildCompletion("OK"), "2 characters"],
  ["no choice", { status: 200, body: { choices: [] } }, "choices"],
  ["an HTML page", { status: 200, body: "<html></html>" }, "JSON"],
  ["a wrong API key", buildError(401, "authentication_error"), "HTTP 401"],
  ["an exceeded context", buildError(400, "exceed_context_size_error"), "HTTP 400"],
  ["a model that is loading", buildError(503, "unavailable_error"), "HTTP 503"],
])("rejects on %s", async (_name, response, message) => {
  const { translate } = await startTranslator(() => response);
  await expect(translate()).rejects.toThrow(message);
});

it("rejects when the server hangs", async () => {
  const { translate } = await startTranslator(waitForever, { timeoutMs: 50 });
  await expect(translate()).rejects.toThrow("timed out");
});
