import {
  CamelCasePlugin,
  type PluginTransformQueryArgs,
  PostgresDialect,
  PostgresQueryCompiler,
} from 'kysely';

// Names are in camel case in code, and in snake case in PostgreSQL. Kysely's own plugin converts them by copying
// a query's whole tree, once more for each subquery around it. Here they are converted as they are written out.

export class CamelCaseRows extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs) {
    return node;
  }
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string) {
    return identifier.replace(/[A-Z"]/g, (character) =>
      character === '"' ? '""' : `_${character.toLowerCase()}`,
    );
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}
