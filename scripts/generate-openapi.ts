import { writeFile } from 'node:fs/promises';
import { ROUTES } from '../apps/server/src/features';
import { serializeOpenApiDocument } from '../apps/server/src/http/openapi';

await writeFile('docs/openapi.json', serializeOpenApiDocument(ROUTES.map((route) => route.endpoint)));
