import { IMPORT_LIMITS, type ImportResult, type RowMessage, rowProblems } from '@fitness/contract';
import type { Parsed } from './files/row';

const SAMPLE_ROWS = 5;

const inRowOrder = (messages: RowMessage[]): RowMessage[] =>
  messages.toSorted((a, b) => a.row - b.row).slice(0, IMPORT_LIMITS.messages);

/** Gathers what an import does with each row. */
export class Tally<Entry extends { row: number }> {
  private readonly counts = { added: 0, updated: 0, unchanged: 0 };
  private readonly problems: RowMessage[];
  private readonly warnings: RowMessage[];
  private readonly sample: RowMessage[];

  constructor({ entries, problems, warnings }: Parsed<Entry>, describe: (entry: Entry) => string) {
    this.problems = [...problems];
    this.warnings = [...warnings];
    this.sample = entries
      .slice(0, SAMPLE_ROWS)
      .map((entry) => ({ row: entry.row, message: describe(entry) }));
  }

  count(outcome: 'added' | 'updated' | 'unchanged'): void {
    this.counts[outcome] += 1;
  }

  problem(row: number, message: string): void {
    this.problems.push({ row, message });
  }

  warn(row: number, message: string): void {
    this.warnings.push({ row, message });
  }

  /** Throws if there is any problem. */
  result(): ImportResult {
    const { counts, problems, warnings, sample } = this;
    if (problems.length > 0) throw rowProblems(inRowOrder(problems), problems.length);
    return { ...counts, sample, warnings: inRowOrder(warnings), warningCount: warnings.length };
  }
}
