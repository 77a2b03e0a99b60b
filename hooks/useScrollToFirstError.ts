import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import type { RegisterInvalidField } from '@/context/FieldErrorContext';

function measureTop(field: View, content: View): Promise<number> {
  return new Promise((resolve) => {
    field.measureLayout(
      content,
      (_, top) => resolve(top),
      () => resolve(Infinity),
    );
  });
}

/**
 * Calls `revealOffset` with the top of the first invalid field inside `contentRef`, when the first error
 * appears and whenever `submitCount` changes. Returns the value for `FieldErrorContext`.
 */
export function useScrollToFirstError(
  contentRef: RefObject<View | null>,
  submitCount: number,
  revealOffset: (top: number) => void,
): RegisterInvalidField {
  const fieldsRef = useRef(new Set<View>());
  const [hasErrors, setHasErrors] = useState(false);

  useEffect(() => {
    const content = contentRef.current;
    if (!hasErrors || content === null) return;
    const measurements = Array.from(fieldsRef.current, (field) => measureTop(field, content));
    void Promise.all(measurements).then((tops) => {
      const firstTop = Math.min(...tops);
      if (Number.isFinite(firstTop)) revealOffset(firstTop);
    });
  }, [contentRef, hasErrors, submitCount, revealOffset]);

  return useCallback((field) => {
    fieldsRef.current.add(field);
    setHasErrors(true);
    return () => {
      fieldsRef.current.delete(field);
      setHasErrors(fieldsRef.current.size > 0);
    };
  }, []);
}
