import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/graphics/Icon';
import { Tile } from '../../../components/graphics/Tile';
import type { TonedIcon } from '../../../constants/icons';

type IconChoiceProps = TonedIcon & { label: string; isChecked: boolean; onPress(): void };

export function IconChoice({ icon, tone, label, isChecked, onPress }: IconChoiceProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={2}
      onPress={onPress}
    >
      <Tile size={44} background={isChecked ? tone : 'neutralContainer'}>
        <Icon name={icon} color={isChecked ? 'surface' : 'neutral'} />
      </Tile>
    </Touchable>
  );
}
