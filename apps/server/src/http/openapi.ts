import { getPathParameterNames, REQUEST_HEADERS, type Endpoint } from '@car-wash/domain';
import { z } from 'zod';

const ERROR_SCHEMA = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

const COMMAND_HEADERS = [
  { name: REQUEST_HEADERS.idempotencyKey, in: 'header', required: true, schema: { type: 'string', format: 'uuid' } },
  { name: REQUEST_HEADERS.occurredAt, in: 'header', schema: { type: 'string', format: 'date-time' } },
  { name: REQUEST_HEADERS.deviceTime, in: 'header', schema: { type: 'string', format: 'date-time' } },
];

function convertToJsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const jsonSchema = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override: ({ jsonSchema: node }) => {
      // The format already describes these strings, and their patterns would be most of the document.
      if (node.format) delete node.pattern;
      if (node.additionalProperties === false) delete node.additionalProperties;
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

function describeJsonContent(schema: object): object {
  return { content: { 'application/json': { schema } } };
}

function describeOperation(endpoint: Endpoint): object {
  const { properties = {}, required = [] } = convertToJsonSchema(endpoint.input, 'input');
  const pathNames = getPathParameterNames(endpoint);
  const otherNames = Object.keys(properties).filter((name) => !pathNames.includes(name));
  const describeParameters = (names: string[], location: string): object[] =>
    names.map((name) => ({ name, in: location, required: required.includes(name), schema: properties[name] }));
  const bodySchema = {
    type: 'object',
    properties: Object.fromEntries(otherNames.map((name) => [name, properties[name]])),
    required: required.filter((name) => otherNames.includes(name)),
  };
  const successResponse =
    endpoint.response instanceof z.ZodVoid
      ? { 204: { description: 'Done' } }
      : { 200: { description: 'OK', ...describeJsonContent(convertToJsonSchema(endpoint.response, 'output')) } };

  return {
    operationId: endpoint.name,
    summary: endpoint.summary,
    'x-minimum-role': endpoint.access,
    security: endpoint.access === 'public' ? [] : [{ sessionToken: [] }],
    parameters: [
      ...describeParameters(pathNames, 'path'),
      ...(endpoint.method === 'GET' ? describeParameters(otherNames, 'query') : []),
      ...(endpoint.kind === 'command'
        ? COMMAND_HEADERS.map(({ name }) => ({ $ref: `#/components/parameters/${name}` }))
        : []),
    ],
    requestBody: endpoint.method === 'GET' ? undefined : describeJsonContent(bodySchema),
    responses: { ...successResponse, default: { $ref: '#/components/responses/error' } },
  };
}

/** Returns the text of `docs/openapi.json`. */
export function serializeOpenApiDocument(endpoints: Endpoint[]): string {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
  }
  const components = {
    securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
    parameters: Object.fromEntries(COMMAND_HEADERS.map((header) => [header.name, header])),
    responses: { error: { description: 'Error', ...describeJsonContent(convertToJsonSchema(ERROR_SCHEMA, 'output')) } },
  };
  const info = { title: 'Car Wash Staff API', version: '1' };
  return `${JSON.stringify({ openapi: '3.1.0', info, paths, components }, null, 2)}\n`;
}
