import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useAction } from './useAction';
import { buildExportName } from './useExport';
import { useRawRequest } from './useRawRequest';

/** Prints the server's page at `url`, or shares it as a PDF that is named after `title`. */
export function usePrint(url: string, title: string) {
  const { t, i18n } = useTranslation();
  const sendRawRequest = useRawRequest();
  const { printer } = useAdapters();

  function fetchHtml() {
    const params = { language: i18n.language, timeZone: getCalendars()[0].timeZone };
    return sendRawRequest<string>({ url, params });
  }
  const print = useAction(async () => printer.printHtml(await fetchHtml()));
  const savePdf = useAction(async () =>
    printer.sharePdf(buildExportName(title, 'pdf'), await fetchHtml()),
  );

  return {
    print,
    savePdf,
    isBusy: print.isBusy || savePdf.isBusy,
    menuActions: [
      { icon: 'printer-outline' as const, label: t('sharing.print'), onPress: print.run },
      { icon: 'file-pdf-box' as const, label: t('sharing.savePdf'), onPress: savePdf.run },
    ],
  };
}
