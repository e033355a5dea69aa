import { useEffect, useRef, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@/theme/theme';

import { FieldFrame } from './FieldFrame';
import { useInputStyles } from './inputStyles';
import type { Field } from './useForm';
import { useIsCovered } from '../common/Coverable';
import { textStyle } from '../common/Text';

// `maxLength` is left out on purpose: it would silently cut pasted text.
interface Props extends Field<string>, Omit<TextInputProps, 'value' | 'onChange' | 'maxLength'> {
  label: string;
}

export function TextBox({
  label,
  onChange,
  onSubmit,
  error,
  attention,
  multiline,
  style,
  ...input
}: Props): ReactElement {
  const styles = useInputStyles();
  const colors = usePalette();
  const isCovered = useIsCovered();
  const box = useRef<TextInput>(null);
  useEffect(() => {
    if (attention) box.current?.focus();
  }, [attention]);

  const { lineHeight, ...font } = textStyle('body');
  return (
    <TextInput
      ref={box}
      aria-label={label}
      aria-invalid={Boolean(error)}
      // Keeps a hardware keyboard's Tab out of a field behind a sheet.
      editable={!isCovered}
      autoComplete="off"
      importantForAutofill="no"
      multiline={multiline}
      onChangeText={onChange}
      onSubmitEditing={multiline ? undefined : () => onSubmit?.()}
      placeholderTextColor={colors.secondary}
      // A line height on a single line pushes the text off centre on iOS.
      style={[
        font,
        styles.box,
        multiline && [styles.multiline, { lineHeight }],
        Boolean(error) && styles.invalid,
        style,
      ]}
      {...input}
    />
  );
}

export function TextField(props: Props): ReactElement {
  return (
    <FieldFrame label={props.label} error={props.error} attention={props.attention}>
      <TextBox {...props} />
    </FieldFrame>
  );
}
