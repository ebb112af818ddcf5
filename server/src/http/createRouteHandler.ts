import type { Request, RequestHandler, Response } from "express";
import { z } from "zod";
import type { Context } from "../context.ts";
import { ApiError } from "../domain/errors.ts";
import { formatIssues } from "../domain/formatIssues.ts";
import { languageSchema, type Language } from "../domain/language.ts";
import { OBJECTIONABLE_TEXT_MESSAGE } from "../domain/schemas.ts";
import { authenticateToken, type Session } from "../features/auth/sessionService.ts";
import {
  getSuccessStatus,
  type FileResponse,
  type PageResponse,
  type Route,
} from "./defineRoute.ts";
import { getPageLocale } from "./pages/locales.ts";
import { readFormBody, readJsonBody, readPhotoBody } from "./readBody.ts";

/** Authorizes before reading the body, so anonymous callers cannot make the server buffer one. */
export function createRouteHandler(definition: Route, context: Context): RequestHandler {
  const route = compileSchemas(definition);
  const readBody = getBodyReader(route);

  return async (request, response) => {
    if (route.response === "page") {
      response.locals.pageLocale = getPageLocale(request, getLanguage(request, null));
    }
    const session = await authorizeRequest(route, context, request);
    const result = await route.handle(
      {
        params: route.params ? parseParams(route.params, request.params) : {},
        query: route.query ? parseInput(route.query, request.query) : {},
        body: route.body && parseInput(route.body, await readBody(request, response)),
        session,
        language: getLanguage(request, session),
        pageLocale: response.locals.pageLocale,
        clientAddress: request.ip ?? "",
      },
      context,
    );
    sendResult(route, response, result);
  };
}

function getBodyReader(route: Route): typeof readJsonBody {
  if (route.response === "page") return readFormBody;
  return route.isPhotoUpload ? readPhotoBody : readJsonBody;
}

/** A compiled schema gives the same result several times faster. */
function compileSchemas(route: Route): Route {
  const { query, response } = route;
  return {
    ...route,
    query: query && z.compile(query),
    response: typeof response === "string" ? response : z.compile(response),
  };
}

async function authorizeRequest(
  route: Route,
  context: Context,
  request: Request,
): Promise<Session | null> {
  if (route.access === "public") return null;

  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = await authenticateToken(context, token);
  if (route.access === "moderator" && session.role !== "moderator") {
    throw new ApiError("forbidden", "moderator role required");
  }
  if (route.rateLimit) await context.rateLimiter.consumePoint(route.rateLimit, session.userId);
  return session;
}

function parseParams<Params>(schema: z.ZodType<Params>, params: unknown): Params {
  const result = schema.safeParse(params);
  if (!result.success) throw new ApiError("not_found", "resource not found");
  return result.data;
}

function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const message = formatIssues(result.error, "request");
  const refusal = result.error.issues.find((issue) => issue.message === OBJECTIONABLE_TEXT_MESSAGE);
  if (!refusal) throw new ApiError("invalid_value", message);
  throw new ApiError("objectionable_text", message, { field: refusal.path.join(".") });
}

function getLanguage(request: Request, session: Session | null): Language {
  const fallback = session?.language ?? "uz";
  return (request.acceptsLanguages(fallback, ...languageSchema.options) || fallback) as Language;
}

function sendResult(route: Route, response: Response, result: unknown): void {
  response.status(getSuccessStatus(route));
  if (route.response === "empty") {
    response.end();
  } else if (route.response === "file") {
    const file = result as FileResponse;
    response.type(file.contentType).set("Cache-Control", file.cacheControl).send(file.content);
  } else if (route.response === "page") {
    const page = result as PageResponse;
    response
      .status(page.status ?? 200)
      .set("Cache-Control", "no-store")
      .send(page.html);
  } else {
    response.set("Cache-Control", "no-store").json(route.response.parse(result));
  }
}
