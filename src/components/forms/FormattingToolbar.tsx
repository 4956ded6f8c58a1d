import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { i18n } from '../../i18n';
import {
  type EditorState,
  insertLink,
  toggleBold,
  toggleLinePrefix,
} from '../../utils/markdownEditing';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Flex';

export type FormatCommand = (state: EditorState) => EditorState;

const BUTTONS = [
  {
    name: 'bold',
    icon: 'format-bold',
    command: (state) => toggleBold(state, i18n.t('formatting.boldPlaceholder')),
  },
  { name: 'heading', icon: 'format-size', command: (state) => toggleLinePrefix(state, () => '# ') },
  {
    name: 'bulletedList',
    icon: 'format-list-bulleted',
    command: (state) => toggleLinePrefix(state, () => '- '),
  },
  {
    name: 'numberedList',
    icon: 'format-list-numbered',
    command: (state) => toggleLinePrefix(state, (index) => `${index + 1}. `),
  },
  {
    name: 'link',
    icon: 'link-variant',
    command: (state) => insertLink(state, i18n.t('formatting.linkPlaceholder')),
  },
] as const satisfies { name: string; icon: IconName; command: FormatCommand }[];

type FormattingToolbarProps = {
  isPreviewing: boolean;
  canPreview: boolean;
  onCommand(command: FormatCommand): void;
  onTogglePreview(): void;
};

export function FormattingToolbar({
  isPreviewing,
  canPreview,
  onCommand,
  onTogglePreview,
}: FormattingToolbarProps) {
  const { t } = useTranslation();
  return (
    <Row role="toolbar" gap={0}>
      <Row fill wrap gap={0}>
        {BUTTONS.map(({ name, icon, command }) => (
          <IconButton
            key={name}
            icon={icon}
            color="neutral"
            label={t(`formatting.${name}`)}
            isDisabled={isPreviewing}
            onPress={() => onCommand(command)}
          />
        ))}
      </Row>
      <IconButton
        icon={isPreviewing ? 'pencil-outline' : 'eye-outline'}
        color="primary"
        background={isPreviewing ? 'primaryContainer' : undefined}
        label={isPreviewing ? t('formatting.closePreview') : t('formatting.preview')}
        isDisabled={!canPreview}
        onPress={onTogglePreview}
      />
    </Row>
  );
}
