/// <reference lib="es2024.string" />
import {
  type BinaryOperationNode,
  type InsertQueryNode,
  type OperationNode,
  OperatorNode,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  SqliteQueryCompiler,
  type ValuesNode,
} from 'kysely';

// A long `in` list, or the rows of a bulk insert, go as one parameter. The SQL is then the same for
// a batch of any size, so it is quick to parse and can stay prepared.

const SHORTEST = 5;

/** Bytes have no JSON form, and PostgreSQL refuses half a surrogate pair in JSON. */
function fitsJson(value: unknown): boolean {
  return typeof value === 'string'
    ? value.isWellFormed()
    : value === null || Number.isFinite(value);
}

function plainValues(node: OperationNode): readonly unknown[] | undefined {
  return PrimitiveValueListNode.is(node) && node.values.every(fitsJson) ? node.values : undefined;
}

function longInList({
  operator,
  rightOperand,
}: BinaryOperationNode): readonly unknown[] | undefined {
  const values =
    OperatorNode.is(operator) && operator.operator === 'in' && plainValues(rightOperand);
  return values && values.length >= SHORTEST ? values : undefined;
}

function manyRows({ values }: ValuesNode): (readonly unknown[])[] | undefined {
  const rows = values.map((row) => plainValues(row) ?? []);
  return rows.length >= SHORTEST && rows.every((row) => row.length > 0) ? rows : undefined;
}

export class SqliteCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = longInList(node);
    if (!list) return void super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(JSON.stringify(list));
    this.append('))');
  }

  protected override visitValues(node: ValuesNode): void {
    const rows = manyRows(node);
    if (!rows) return void super.visitValues(node);
    this.append(`select ${rows[0]?.map((_, index) => `value ->> ${index}`)} from jsonb_each(`);
    this.appendValue(JSON.stringify(rows));
    // Without a `where`, an `on conflict` would be read as part of a join.
    this.append(') where true');
  }
}

export class PostgresCompiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = longInList(node);
    if (!list) return void super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendValue(list);
    this.append(')');
  }

  protected override visitValues(node: ValuesNode): void {
    const rows = manyRows(node);
    const { into, columns } = this.parentNode as InsertQueryNode;
    if (!rows || !into || !columns) return void super.visitValues(node);
    const records = rows.map((row) => {
      const record: Record<string, unknown> = {};
      columns.forEach(({ column }, index) => {
        record[column.name] = row[index];
      });
      return record;
    });
    this.append('select ');
    this.compileList(columns);
    this.append(' from json_populate_recordset(null::');
    this.visitNode(into);
    this.append(', ');
    this.appendValue(JSON.stringify(records));
    this.append(')');
  }
}
