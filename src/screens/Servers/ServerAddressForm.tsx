import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextField } from '../../components/inputs/TextField';
import { useAdapters } from '../../context/AdaptersContext';
import { parseServerAddress, type ServerLink } from '../../utils/serverLinks';

export function ServerAddressForm({ onSubmit }: { onSubmit(link: ServerLink): void }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const [address, setAddress] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeAddress(text: string) {
    setAddress(text);
    setIsInvalid(false);
  }

  function submitAddress() {
    const link = parseServerAddress(address, adapters);
    if (link) onSubmit(link);
    else setIsInvalid(true);
  }

  return (
    <>
      <TextField
        isLabelHidden
        icon="link-variant"
        label={t('servers.address')}
        value={address}
        error={isInvalid ? t('servers.invalidAddress') : undefined}
        inputMode="url"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
      />
      <Button label={t('servers.connect')} onPress={submitAddress} />
    </>
  );
}
