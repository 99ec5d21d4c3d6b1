import { useRef, useState, type ReactNode } from 'react';
import { findCaretIndex, type Mask } from '../../i18n/masks';
import { TextField, type TextFieldProps } from './TextField';

function countCommonSuffix(first: string, second: string): number {
  let length = 0;
  while (
    length < Math.min(first.length, second.length) &&
    first.at(-1 - length) === second.at(-1 - length)
  )
    length += 1;
  return length;
}

/** Reformats on every change and keeps the caret beside the character that was edited. */
export function MaskedField({
  mask,
  value = '',
  onChangeText,
  ...field
}: TextFieldProps & { mask: Mask }): ReactNode {
  const selectionEnd = useRef(0);
  // Set only between a reformat and the platform's next selection event.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  function handleChange(typedText: string): void {
    const formatted = mask(typedText);
    // The text after the previous selection is untouched, unless the edit was a forward delete.
    const suffixLength = Math.min(
      countCommonSuffix(value, typedText),
      value.length - selectionEnd.current,
    );
    const caretIndex =
      suffixLength > 0
        ? findCaretIndex(formatted, typedText.slice(-suffixLength))
        : formatted.length;
    selectionEnd.current = caretIndex;
    setSelection(suffixLength > 0 ? { start: caretIndex, end: caretIndex } : undefined);
    onChangeText?.(formatted);
  }

  return (
    <TextField
      value={value}
      selection={selection}
      autoCorrect={false}
      onChangeText={handleChange}
      onSelectionChange={({ nativeEvent }) => {
        selectionEnd.current = nativeEvent.selection.end;
        setSelection(undefined);
      }}
      {...field}
    />
  );
}
