/** Writes the OpenAPI file and what the app derives from it. With `--check`, fails if any is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  additionalProperties?: unknown;
  anyOf?: JsonSchema[];
  enum?: string[];
  [keyword: string]: unknown;
}

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
const RULE_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum'];

function mapValues<Input, Output>(
  object: Record<string, Input>,
  convert: (value: Input) => Output | undefined,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, convert(value)])
      .filter(([, value]) => value),
  );
}

function getRules(property: JsonSchema): object | undefined {
  const schema = property.anyOf?.[0] ?? property;
  const rules = RULE_KEYWORDS.filter(keyword => keyword in schema).map(keyword => [keyword, schema[keyword]]);
  return rules.length > 0 ? Object.fromEntries(rules) : undefined;
}

function renderMetadata(schemas: Record<string, JsonSchema>): string {
  const constants = {
    COLLECTION_NAMES: Object.keys(schemas.Collections.properties ?? {}),
    ENUM_VALUES: mapValues(schemas, schema => schema.enum),
    // Only request models forbid additional properties.
    FIELD_RULES: mapValues(schemas, schema =>
      schema.additionalProperties === false ? mapValues(schema.properties ?? {}, getRules) : undefined,
    ),
  };
  return Object.entries(constants)
    .map(([name, value]) => `\nexport const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`)
    .join('');
}

const openApiText = execFileSync('.venv/bin/python', ['-m', 'lampstand.cli', 'print-openapi'], {
  cwd: 'server',
  encoding: 'utf8',
});
const outputs = {
  'server/openapi.json': openApiText,
  'src/api/schema.d.ts': HEADER + astToString(await openapiTS(openApiText, { defaultNonNullable: false })),
  'src/api/metadata.ts': HEADER + renderMetadata(JSON.parse(openApiText).components.schemas),
};

for (const [path, text] of Object.entries(outputs)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, text);
  } else if (readFileSync(path, 'utf8') !== text) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
