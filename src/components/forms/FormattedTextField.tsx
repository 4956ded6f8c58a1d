import { useRef, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { TextFormat } from '../../api/schema';
import type { Selection } from '../../utils/markdownEditing';
import { TextLink } from '../buttons/TextLink';
import { FieldFrame } from '../inputs/FieldFrame';
import { TextField, type TextFieldProps } from '../inputs/TextField';
import { Card } from '../layout/Card';
import { Column } from '../layout/Flex';
import { FormattedText } from '../text/FormattedText';
import { type FormatCommand, FormattingToolbar } from './FormattingToolbar';

type InputProps = Pick<TextFieldProps, 'label' | 'placeholder' | 'error' | 'style'>;

type FormattedTextFieldProps = InputProps & {
  value: string;
  format: TextFormat;
  onChangeText(text: string): void;
  onChangeFormat?(format: TextFormat): void;
};

/** A plain text has no toolbar, so that an edit keeps its look until its author asks otherwise. */
export function FormattedTextField({
  value,
  format,
  onChangeText,
  onChangeFormat,
  ...inputProps
}: FormattedTextFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const userSelection = useRef<Selection>(undefined);
  // Only set after a command. A selection that is always controlled makes the caret jump.
  const [commandSelection, setCommandSelection] = useState<Selection>();
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  const canPreview = format === 'markdown' && value.trim() !== '';
  const isPreviewing = isPreviewRequested && canPreview;

  function changeText(text: string, selection?: Selection) {
    onChangeText(text);
    setCommandSelection(selection);
    setIsPreviewRequested(false);
  }

  function runCommand(command: FormatCommand) {
    const selection = userSelection.current ?? { start: value.length, end: value.length };
    const result = command({ text: value, selection });
    userSelection.current = result.selection;
    changeText(result.text, result.selection);
    inputRef.current?.focus();
  }

  function enableFormatting() {
    onChangeFormat?.('markdown');
    setIsPreviewRequested(true);
  }

  return (
    <Column gap={0}>
      {isPreviewing ? (
        <FieldFrame label={inputProps.label} error={inputProps.error}>
          <Card>
            <FormattedText format={format} variant="paragraph">
              {value}
            </FormattedText>
          </Card>
        </FieldFrame>
      ) : (
        <TextField
          ref={inputRef}
          multiline
          value={value}
          selection={commandSelection}
          onChangeText={(text) => changeText(text)}
          onSelectionChange={({ nativeEvent }) => {
            userSelection.current = nativeEvent.selection;
            setCommandSelection(undefined);
          }}
          {...inputProps}
        />
      )}
      {format === 'markdown' && (
        <FormattingToolbar
          isPreviewing={isPreviewing}
          canPreview={canPreview}
          onCommand={runCommand}
          onTogglePreview={() => setIsPreviewRequested(!isPreviewing)}
        />
      )}
      {format === 'plain' && onChangeFormat && (
        <TextLink label={t('formatting.enable')} onPress={enableFormatting} />
      )}
    </Column>
  );
}

type FormFormattedTextFieldProps<Values extends FieldValues> = InputProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  formatName: FieldPathByValue<Values, TextFormat>;
};

export function FormFormattedTextField<Values extends FieldValues>({
  control,
  name,
  formatName,
  ...inputProps
}: FormFormattedTextFieldProps<Values>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const { value: format, onChange: onChangeFormat } = useController({
    control,
    name: formatName,
  }).field;
  return (
    <FormattedTextField
      value={value}
      format={format}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onChangeFormat={onChangeFormat}
      {...inputProps}
    />
  );
}
