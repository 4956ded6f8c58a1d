import type { Printer } from '../../src/adapters/types';

async function openInNewTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Shows the page in a new tab, where a phone opens its print dialog or shares a PDF. */
export const browserPrinter: Printer = {
  printHtml: openInNewTab,
  sharePdf: (_fileName, html) => openInNewTab(html),
};
