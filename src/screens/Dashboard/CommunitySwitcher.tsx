import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CommunityResponse } from '../../api/schema';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/graphics/Icon';
import type { Choice } from '../../components/inputs/ChoiceList';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { AppText } from '../../components/text/AppText';
import { useRootCommunities } from '../../hooks/useCommunities';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';

type CommunitySwitcherProps = {
  community: CommunityResponse | undefined;
  onChange(communityId: string | undefined): void;
};

export function CommunitySwitcher({ community, onChange }: CommunitySwitcherProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const roots = useRootCommunities();
  const [isOpen, setIsOpen] = useState(false);
  const allLabel = t('dashboard.allCommunities');
  const choices: Choice<string | undefined>[] = [
    { value: undefined, label: allLabel },
    ...roots.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <Touchable
        hitSlop={5}
        style={[styles.switcher, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="control" numberOfLines={1}>
          {community?.name ?? allLabel}
        </AppText>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={t('dashboard.switchTitle')}
          choices={choices}
          value={community?.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingStart: 14,
    paddingEnd: 10,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
