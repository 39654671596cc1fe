import { hasRequestBody, htmlOutput, workbookOutput } from '@loquat/domain/common/endpoint';
import { ERRORS } from '@loquat/domain/errors';
import { PERMISSIONS } from '@loquat/domain/staff/permissions';
import { ROUTES } from '@loquat/server/routes/index';
import { omit } from 'es-toolkit';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import packageJson from '../../package.json' with { type: 'json' };

const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function toJsonSchema(schema, io) {
  const jsonSchema = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // The format says the same as zod's long pattern for it.
    override: (context) => context.jsonSchema.format && delete context.jsonSchema.pattern,
  });
  return omit(jsonSchema, ['$schema']);
}

function describeOutput(output) {
  if (output === htmlOutput) return { 'text/html': {} };
  if (output === workbookOutput) return { [WORKBOOK_TYPE]: {} };
  const schema = toJsonSchema(z.object({ success: z.literal(true), data: output }), 'output');
  return { 'application/json': { schema } };
}

function describeInput(endpoint) {
  const { properties, required = [] } = toJsonSchema(endpoint.input, 'input');
  const pathNames = endpoint.path.match(/(?<=:)\w+/g) ?? [];
  const parameterNames = hasRequestBody(endpoint) ? pathNames : Object.keys(properties);
  const parameters = parameterNames.map((name) => ({
    name,
    in: pathNames.includes(name) ? 'path' : 'query',
    required: required.includes(name),
    schema: properties[name],
  }));

  const schema = {
    type: 'object',
    properties: omit(properties, parameterNames),
    required: required.filter((name) => !parameterNames.includes(name)),
  };
  if (Object.keys(schema.properties).length === 0) return { parameters };
  const mediaType = endpoint.bodyType === 'file' ? 'multipart/form-data' : 'application/json';
  return { parameters, requestBody: { content: { [mediaType]: { schema } } } };
}

function describeOperation(endpoint) {
  const roles = PERMISSIONS[endpoint.access];
  return {
    summary: endpoint.summary,
    description: roles && `Roles: ${roles.join(', ')}`,
    tags: [endpoint.path.split('/')[1]],
    security: endpoint.access === 'public' ? [] : [{ sessionToken: [] }],
    ...describeInput(endpoint),
    responses: {
      200: { description: 'Success', content: describeOutput(endpoint.output) },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

export function buildOpenApiDocument() {
  const paths = {};
  for (const { endpoint } of sortBy(ROUTES, [(route) => route.endpoint.path])) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(endpoint) };
  }
  const failureSchema = z.object({
    success: z.literal(false),
    code: z.enum(Object.keys(ERRORS)),
    message: z.string(),
    details: z.unknown().optional(),
  });
  const content = { 'application/json': { schema: toJsonSchema(failureSchema, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Loquat API', version: packageJson.version },
    servers: [{ url: '/api' }],
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: { Failure: { description: 'A refusal or a failure', content } },
    },
    paths,
  };
}

/** One line per path, so that the file stays small and a diff names the routes that changed. */
export function serializeOpenApiDocument({ paths, ...header }) {
  const serializeEntries = (object) =>
    Object.entries(object)
      .map((entry) => entry.map((part) => JSON.stringify(part)).join(': '))
      .join(',\n');
  return `{\n${serializeEntries(header)},\n"paths": {\n${serializeEntries(paths)}\n}\n}\n`;
}
