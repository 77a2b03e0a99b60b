import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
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
  const [submitCount, setSubmitCount] = useState(0);

  // The native input ignores a `clear` that comes before the render of its last change. A scanner's last character and
  // its Enter often arrive in one frame, and the next code would then be appended to this one.
  useLayoutEffect(() => {
    if (submitCount > 0) inputRef.current?.clear();
  }, [submitCount]);

  return {
    ref: inputRef,
    submitBehavior: 'submit',
    onChangeText(text) {
      textRef.current = text;
    },
    onSubmitEditing() {
      const text = textRef.current;
      textRef.current = '';
      setSubmitCount((count) => count + 1);
      onSubmit(text);
    },
  };
}
