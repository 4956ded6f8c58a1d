import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '../../src/components/buttons/Button';
import { useUploads } from '../../src/hooks/useUploads';
import { buildPickedFile } from '../builders/files';
import { replyAfter, server } from '../support/fakeServer';
import { advanceTime, pressControl } from '../support/renderApp';
import { renderWithProviders } from '../support/renderWithProviders';

function UploadScreen({ onClose }: { onClose(): void }) {
  const { startUploads } = useUploads();
  return (
    <>
      <Button
        label="Upload"
        onPress={() => startUploads([buildPickedFile()], { communityId: 'elm' })}
      />
      <Button label="Close" onPress={onClose} />
    </>
  );
}

function ClosableUploadScreen() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <UploadScreen onClose={() => setIsOpen(false)} />;
}

it('shows a toast when an upload fails after its screen has closed', async () => {
  server.onPost('/files').reply(replyAfter(1000, [502]));
  renderWithProviders(<ClosableUploadScreen />);
  await pressControl('Upload');

  await pressControl('Close');
  await advanceTime(1000);

  expect(screen.getByText("Bylaws.pdf You're offline")).toBeOnTheScreen();
});
