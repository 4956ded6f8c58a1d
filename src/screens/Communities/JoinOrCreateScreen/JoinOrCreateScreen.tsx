import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { AppText } from '../../../components/text/AppText';
import type { ScreenProps } from '../../../constants/routes';
import { normalizeCode } from '../../../utils/codes';
import { CreateCommunityForm } from './CreateCommunityForm';
import { JoinForm } from './JoinForm';

export function JoinOrCreateScreen({ route }: ScreenProps<'JoinOrCreate'>) {
  const { t } = useTranslation();
  const [mode, setMode] = useState('join');
  const [code, setCode] = useState(normalizeCode(route.params?.code ?? '', 'letters'));

  const heading = (
    <>
      <AppText variant="display">{t('join.title')}</AppText>
      <SegmentedControl
        choices={[
          { value: 'join', label: t('join.joinTab') },
          { value: 'create', label: t('common.create') },
        ]}
        value={mode}
        onChange={setMode}
      />
    </>
  );

  return mode === 'join' ? (
    <JoinForm heading={heading} code={code} onChangeCode={setCode} />
  ) : (
    <CreateCommunityForm heading={heading} />
  );
}
