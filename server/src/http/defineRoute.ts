import type { z } from "zod";
import type { Context } from "../context.ts";
import type { Language } from "../domain/language.ts";
import type { Session } from "../features/auth/sessionService.ts";
import type { RateLimitName } from "../rateLimits.ts";
import type { PageLocale } from "./pages/locales.ts";

type Access = "public" | "user" | "moderator";

export interface FileResponse {
  content: Buffer;
  contentType: string;
  cacheControl: string;
}

export interface PageResponse {
  html: string;
  /** Defaults to 200. */
  status?: number;
}

/** A JSON body's schema, or the kind of any other body. */
type ResponseKind = z.ZodType | "file" | "page" | "empty";

export interface RouteRequest<Params, Query, Body, SessionType> {
  params: Params;
  query: Query;
  body: Body;
  session: SessionType;
  /** From Accept-Language, or else the account's language. */
  language: Language;
  clientAddress: string;
}

type RouteResult<Response> = Response extends z.ZodType
  ? z.input<Response>
  : Response extends "file"
    ? FileResponse
    : Response extends "page"
      ? PageResponse
      : unknown;

export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends ResponseKind = ResponseKind,
> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  /** Names the app's generated endpoint and hook. */
  operationId: string;
  summary: string;
  /** The app's cache tags: a GET provides them, and any other method invalidates them. */
  tags: string[];
  access: RouteAccess;
  /** Counted per user. */
  rateLimit?: RouteAccess extends "public" ? never : RateLimitName;
  params?: Params;
  query?: Query;
  body?: Body;
  /** The body is multipart/form-data, and its `photo` part arrives as a Buffer. */
  isPhotoUpload?: boolean;
  /**
   * The handler's result is parsed through this schema, which drops undeclared fields. A "page" is
   * for browsers: its body is a URL-encoded form, its failures are HTML, and it is not in the API.
   */
  response: Response;
  /** Defaults to 200, or to 204 for an empty response. */
  status?: 201;
  handle(
    request: RouteRequest<
      z.output<Params>,
      z.output<Query>,
      z.output<Body>,
      RouteAccess extends "public" ? null : Session
    > & { pageLocale: Response extends "page" ? PageLocale : undefined },
    context: Context,
  ): Promise<RouteResult<Response>>;
}

/** Declares a route once for validation, handler types, response filtering and OpenAPI. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Response extends ResponseKind,
>(route: Route<RouteAccess, Params, Query, Body, Response>): Route {
  return route as unknown as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response === "empty" ? 204 : 200);
}
