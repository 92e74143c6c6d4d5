import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createExpressServer } from '../../src/http/express-server.ts';

test("a request and a response have Express's prototypes before Express handles them", async () => {
  const app = express();
  const server = createExpressServer(app);
  const prototypes = [];
  server.prependListener('request', (request, response) =>
    prototypes.push(Object.getPrototypeOf(request), Object.getPrototypeOf(response)),
  );

  await supertest(server).get('/');

  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});

test("a request reads the app's settings", async () => {
  const app = express().set('trust proxy', 1);
  app.get('/', (request, response) => void response.json(request.ip));

  const response = await supertest(createExpressServer(app))
    .get('/')
    .set('X-Forwarded-For', '203.0.113.7');

  expect(response.body).toBe('203.0.113.7');
});
