import ts from 'typescript';

const SNAPSHOT_PATH = 'src/domain/surface/surfaceSnapshot.ts';
const COMMAND_PATH = 'src/domain/surface/surfaceCommand.ts';

const program = ts.createProgram([SNAPSHOT_PATH, COMMAND_PATH], {
  strict: true,
  types: [],
});
const checker = program.getTypeChecker();

function getExportedType(path: string, typeName: string): ts.Type {
  const moduleSymbol = checker.getSymbolAtLocation(
    program.getSourceFile(path)!,
  )!;
  return checker.getDeclaredTypeOfSymbol(
    checker.tryGetMemberInModuleExports(typeName, moduleSymbol)!,
  );
}

function listVariants(type: ts.Type): ts.Type[] {
  return type.isUnion() ? type.types : [type];
}

/** A field that a variant of `type` lacks counts as null there. */
function listFieldTypes(type: ts.Type, fieldName: string): ts.Type[] {
  return listVariants(type).flatMap(variant => {
    const field = variant.getProperty(fieldName);
    return field
      ? listVariants(checker.getTypeOfSymbol(field))
      : [checker.getNullType()];
  });
}

function listFields(type: ts.Type): string[] {
  const fieldNames = new Set(
    listVariants(type).flatMap(variant =>
      variant.getProperties().map(({name}) => name),
    ),
  );
  return [...fieldNames].map(name => {
    const typeNames = listFieldTypes(type, name).map(fieldType =>
      checker.typeToString(checker.getBaseTypeOfLiteralType(fieldType)),
    );
    return `${name}: ${typeNames.find(typeName => typeName !== 'null')}${typeNames.includes('null') ? '?' : ''}`;
  });
}

function listValues(types: ts.Type[]): string[] {
  return [
    ...new Set(
      types.filter(type => type.isStringLiteral()).map(({value}) => value),
    ),
  ];
}

const snapshotType = getExportedType(SNAPSHOT_PATH, 'SurfaceSnapshot');
const commandType = getExportedType(COMMAND_PATH, 'SurfaceCommand');

/** Each field is written as `name: number?`. */
export const RECORD_FIELDS = {
  SurfaceSnapshot: listFields(snapshotType),
  SurfaceCommand: listFields(commandType),
};

export const ENUM_VALUES = {
  PlaybackStatus: listValues(listFieldTypes(snapshotType, 'status')),
  CommandType: listValues(listFieldTypes(commandType, 'type')),
  CommandOrigin: listValues(listFieldTypes(commandType, 'origin')),
  CommandOutcome: listValues(
    listVariants(getExportedType(COMMAND_PATH, 'CommandOutcome')),
  ),
};
