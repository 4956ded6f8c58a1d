import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import * as Print from 'expo-print';
import { shareFile } from './fileSharing';
import { createDestination } from './localFiles';
import type { Printer } from './types';

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
/** From CLDR's paperSize data. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
/** For iOS, which ignores the margin of the CSS `@page` rule. */
const MARGIN_POINTS = { top: 42, right: 42, bottom: 42, left: 42 };

function buildPrintOptions(html: string) {
  const usesLetter = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '');
  return { html, margins: MARGIN_POINTS, ...(usesLetter ? LETTER_POINTS : A4_POINTS) };
}

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export function createDevicePrinter(storageSuffix: string): Printer {
  return {
    async printHtml(html) {
      try {
        await Print.printAsync(buildPrintOptions(html));
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
    },

    async sharePdf(fileName, html) {
      const { uri } = await Print.printToFileAsync(buildPrintOptions(html));
      const destination = createDestination(storageSuffix, fileName);
      await new File(uri).move(destination);
      await shareFile(destination, 'application/pdf');
    },
  };
}
