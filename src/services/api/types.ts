import type { components, paths } from './schema';

/** A named schema of the API, such as `Schema<'Profile'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathOf<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<M extends Method, Path extends keyof paths> = paths[Path][M];

export type RequestBody<M extends Method, Path extends PathOf<M>> =
  Operation<M, Path> extends { requestBody: { content: infer Content } }
    ? Content extends { 'application/json': infer Body }
      ? Body
      : FormData
    : undefined;

export type RequestQuery<M extends Method, Path extends PathOf<M>> =
  Operation<M, Path> extends { parameters: { query?: infer Query } } ? Query : undefined;

export type ResponseBody<M extends Method, Path extends PathOf<M>> =
  Operation<M, Path> extends { responses: { 200: { content: infer Content } } }
    ? Content[keyof Content]
    : void;

type PathParameterOption<M extends Method, Path extends PathOf<M>> =
  Operation<M, Path> extends { parameters: { path: infer Params } }
    ? { params: Params }
    : { params?: undefined };

type BodyOption<Body> = [Body] extends [undefined] ? { body?: undefined } : { body: Body };

type RequestOptions<M extends Method, Path extends PathOf<M>> = PathParameterOption<M, Path> &
  BodyOption<RequestBody<M, Path>> & { query?: RequestQuery<M, Path> };

/** The options argument is optional when the operation has no path parameter and no body. */
export type RequestArguments<M extends Method, Path extends PathOf<M>> =
  Record<string, never> extends RequestOptions<M, Path>
    ? [options?: RequestOptions<M, Path>]
    : [options: RequestOptions<M, Path>];
