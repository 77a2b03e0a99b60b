import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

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
 * Calls `revealOffset` with the top of the first invalid field inside `contentRef`, and announces its error, when
 * the first error appears and whenever `submitCount` changes. Returns the value for `FieldErrorContext`.
 */
export function useScrollToFirstError(
  contentRef: RefObject<View | null>,
  submitCount: number,
  revealOffset: (top: number) => void,
): RegisterInvalidField {
  const fieldsRef = useRef(new Map<View, string>());
  const [hasErrors, setHasErrors] = useState(false);

  useEffect(() => {
    const content = contentRef.current;
    if (!hasErrors || content === null) return;
    const fields = [...fieldsRef.current];
    void Promise.all(fields.map(([field]) => measureTop(field, content))).then((tops) => {
      const firstTop = Math.min(...tops);
      const [, announcement] = fields[tops.indexOf(firstTop)] ?? [];
      if (Number.isFinite(firstTop)) revealOffset(firstTop);
      if (announcement !== undefined) AccessibilityInfo.announceForAccessibility(announcement);
    });
  }, [contentRef, hasErrors, submitCount, revealOffset]);

  return useCallback((field, announcement) => {
    fieldsRef.current.set(field, announcement);
    setHasErrors(true);
    return () => {
      fieldsRef.current.delete(field);
      setHasErrors(fieldsRef.current.size > 0);
    };
  }, []);
}
