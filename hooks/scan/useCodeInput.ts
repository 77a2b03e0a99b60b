import { useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

type CodeInputProps = {
  ref: RefObject<TextInput | null>;
  submitBehavior: 'submit';
  onChangeText(text: string): void;
  onSubmitEditing(): void;
};

/**
 * The props of a `TextInput` that passes each code to `onSubmit` and keeps the focus for the next one. The input is
 * uncontrolled, because a keyboard scanner types faster than React renders.
 */
export function useCodeInput(onSubmit: (code: string) => void): CodeInputProps {
  const inputRef = useRef<TextInput>(null);
  const textRef = useRef('');

  return {
    ref: inputRef,
    submitBehavior: 'submit',
    onChangeText(text) {
      textRef.current = text;
    },
    onSubmitEditing() {
      const text = textRef.current;
      textRef.current = '';
      inputRef.current?.clear();
      onSubmit(text);
    },
  };
}
