/** Exports server/openapi.json from the Flask routes, then generates the app's types from it. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.d.ts';

const openApiDocument = execFileSync(
  'poetry',
  ['-C', 'server', 'run', 'python', '-m', 'cartlight.openapi'],
  { stdio: ['ignore', 'pipe', 'inherit'] },
);
writeFileSync(DOCUMENT_PATH, openApiDocument);

// Without the last flag, a field that has a default would become required in requests.
execFileSync(
  'openapi-typescript',
  [DOCUMENT_PATH, '--output', TYPES_PATH, '--default-non-nullable=false'],
  { stdio: 'inherit' },
);
