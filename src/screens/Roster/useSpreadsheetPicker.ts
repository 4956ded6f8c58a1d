import type { PickedFile } from '../../adapters/types';
import { useAdapters } from '../../context/AdaptersContext';
import { type AsyncAction, useAction } from '../../hooks/useAction';

export function useSpreadsheetPicker(onPicked: (file: PickedFile) => void): AsyncAction {
  const { filePicker } = useAdapters();
  return useAction(async () => {
    const [file] = await filePicker.pickDocuments({ multiple: false });
    if (file) onPicked(file);
  });
}
