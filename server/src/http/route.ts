import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import type { Context, UserContext } from '../context.ts';
import type { UserRole } from '../database/tables.generated.ts';

/** `unconfirmed` is an account whose email is not confirmed yet, whatever its stored role. */
export type AccessRole = UserRole | 'unconfirmed';

export const ADMIN_ROLES = ['admin'] as const;
export const STAFF_ROLES = ['coach', 'admin'] as const;
/** Staff can have children, so the routes of a family accept every role. */
export const ALL_ROLES = ['parent', 'coach', 'admin'] as const;
export const ALL_ACCOUNTS = [...ALL_ROLES, 'unconfirmed'] as const;

/** The `response` of a route that sends something other than JSON. */
export const fileResponseSchema = z.object({
  content: z.union([z.string(), z.instanceof(Buffer)]),
  contentType: z.string(),
  /** Sends the content as an attachment with this name. */
  fileName: z.string().optional(),
  cacheControl: z.string().optional(),
});

type PathParameterName<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PathParameterName<Rest>
  : never;

export interface RouteInput<Path = string, Query = unknown, Body = unknown> {
  /** Every path parameter is a UUID. */
  params: Record<PathParameterName<Path>, string>;
  query: Query;
  body: Body;
  /** The uploaded file or the raw body, for a route that declares `bytes`; otherwise empty. */
  bytes: Buffer;
  headers: IncomingHttpHeaders;
  ipAddress: string;
}

interface RouteDeclaration<
  HandlerContext,
  Path extends string = string,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI's form, such as /children/{childId}. */
  path: Path;
  summary: string;
  query?: Query;
  body?: Body;
  /** In place of `body`: one multipart field named `file`, or the undecoded request body. */
  bytes?: { encoding: 'multipart' | 'raw'; maxSize: number };
  /** Fields that the schema does not list are removed from the handler's result. */
  response: Response;
  handle(
    context: HandlerContext,
    input: RouteInput<Path, z.output<Query>, z.output<Body>>,
  ): Promise<z.input<Response>>;
}

export type Route =
  | (RouteDeclaration<UserContext> & { roles: readonly AccessRole[] })
  | (RouteDeclaration<Context> & { roles: 'public' });

/** Declares a route that needs a token of one of `roles`. */
export function defineRoute<
  Path extends string,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Response extends z.ZodType,
>(
  declaration: RouteDeclaration<UserContext, Path, Query, Body, Response> & {
    roles: readonly AccessRole[];
  },
): Route {
  return declaration as Route;
}

/** Declares a route that needs no token. */
export function definePublicRoute<
  Path extends string,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Response extends z.ZodType,
>(declaration: RouteDeclaration<Context, Path, Query, Body, Response>): Route {
  return { ...declaration, roles: 'public' } as Route;
}

export function listPathParameterNames(path: string): string[] {
  return path.match(/(?<=\{)\w+(?=\})/g) ?? [];
}
