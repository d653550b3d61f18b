/** Reads each route's params from the type of `RootStack`, as a schema for `buildSample`. */
import { resolve } from 'node:path';
import ts from 'typescript';

import { OPENAPI } from './samples.mjs';

const PROBE_PATH = resolve('src/navigation/paramListProbe.ts');
const PROBE_SOURCE = `import type { StaticParamList } from '@react-navigation/native';
import type { RootStack } from './RootStack';
export type ParamList = StaticParamList<typeof RootStack>;`;
const MAX_DEPTH = 6;

function createProgram() {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    resolve('.'),
  );
  const host = ts.createCompilerHost(options);
  const { readFile } = host;
  host.readFile = path =>
    resolve(path) === PROBE_PATH ? PROBE_SOURCE : readFile(path);
  return ts.createProgram([PROBE_PATH], options, host);
}

function convertType(checker, type, depth = 0) {
  const convertChild = childType => convertType(checker, childType, depth + 1);
  const { flags, aliasSymbol } = type;
  if (OPENAPI.components.schemas[aliasSymbol?.name]) {
    return { $ref: aliasSymbol.name };
  }
  if (type.isUnion()) {
    return { anyOf: type.types.map(convertChild) };
  }
  if (type.isLiteral()) {
    return { const: type.value };
  }
  if (checker.isArrayType(type)) {
    return {
      type: 'array',
      items: convertChild(checker.getTypeArguments(type)[0]),
    };
  }
  if (
    (flags === ts.TypeFlags.Object || type.isIntersection()) &&
    depth < MAX_DEPTH
  ) {
    const properties = checker.getPropertiesOfType(type);
    const isRequired = symbol =>
      !ts.isQuestionToken(symbol.valueDeclaration?.questionToken ?? {});
    return {
      type: 'object',
      required: properties.filter(isRequired).map(({ name }) => name),
      properties: Object.fromEntries(
        properties.map(symbol => [
          symbol.name,
          convertChild(checker.getTypeOfSymbol(symbol)),
        ]),
      ),
    };
  }
  const typesByFlag = {
    [ts.TypeFlags.String]: 'string',
    [ts.TypeFlags.Number]: 'number',
    [ts.TypeFlags.BooleanLiteral]: 'boolean',
  };
  return { type: typesByFlag[flags] ?? 'null' };
}

/** Maps the name of every route of the root stack to the schema of its params. */
export function readRouteSchemas() {
  const program = createProgram();
  const checker = program.getTypeChecker();
  const alias = program.getSourceFile(PROBE_PATH).statements.at(-1);
  return Object.fromEntries(
    checker
      .getPropertiesOfType(checker.getTypeAtLocation(alias))
      .map(route => [
        route.name,
        convertType(checker, checker.getTypeOfSymbol(route)),
      ]),
  );
}
