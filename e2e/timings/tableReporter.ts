import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';

const COLUMNS = ['First visit', 'Cached', 'Mounted rows'] as const;

export type Figure = { screenName: string; column: (typeof COLUMNS)[number]; value: string };

function formatRow(cells: string[]): string {
  return `| ${cells.join(' | ')} |\n`;
}

/** Prints the tests' `figure` annotations as one Markdown table. */
export default class TableReporter implements Reporter {
  private readonly valuesByScreen = new Map<string, string[]>();

  onTestEnd(_test: TestCase, { annotations }: TestResult) {
    for (const { description = '' } of annotations.filter(({ type }) => type === 'figure')) {
      const { screenName, column, value }: Figure = JSON.parse(description);
      const values = this.valuesByScreen.get(screenName) ?? COLUMNS.map(() => '');
      values[COLUMNS.indexOf(column)] = value;
      this.valuesByScreen.set(screenName, values);
    }
  }

  onEnd() {
    const header = ['Screen', ...COLUMNS];
    const rows = [...this.valuesByScreen].map(([screenName, values]) => [screenName, ...values]);
    const table = [header, header.map(() => '---'), ...rows].map(formatRow).join('');
    process.stdout.write(`\n${table}`);
  }
}
