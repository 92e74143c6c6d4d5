import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { createProblemSchema } from './problem.ts';
import { fileResponseSchema, listPathParameterNames, type Route } from './route.ts';
import { idSchema, noContentSchema } from './schemas.ts';

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, bytes }: Route): ZodOpenApiRequestBodyObject | undefined {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (!bytes) return undefined;
  const content =
    bytes.encoding === 'multipart'
      ? { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } }
      : { 'application/octet-stream': { schema: binarySchema } };
  return { required: true, description: `At most ${bytes.maxSize} bytes`, content };
}

function describeSuccess({ response }: Route): ZodOpenApiResponsesObject {
  if (response === noContentSchema) return { 204: { description: 'No content' } };
  const content =
    response === fileResponseSchema
      ? { '*/*': { schema: binarySchema } }
      : { 'application/json': { schema: response } };
  return { 200: { description: 'Success', content } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const pathEntries = listPathParameterNames(route.path).map((name) => [name, idSchema] as const);
  return {
    summary: route.summary,
    security: route.roles === 'public' ? [] : [{ bearerToken: [...route.roles] }],
    requestParams: {
      path: z.object(Object.fromEntries(pathEntries)),
      query: route.query ?? z.object({}),
    },
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/Problem' } },
  };
}

export function createOpenApiDocument(routes: Route[], problemCodes: string[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes.toSorted((a, b) => (a.path < b.path ? -1 : Number(a.path > b.path)))) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Tumbleturn API', version: '1.0.1' },
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: {
          description: 'RFC 9457 problem details',
          content: { 'application/problem+json': { schema: createProblemSchema(problemCodes) } },
        },
      },
    },
  });
}
