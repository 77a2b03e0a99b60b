import { useState } from 'react';

export type SheetSubject<Subject> = {
  /** Outlives `close`, so that the sheet keeps its content while it slides away. */
  subject: Subject | null;
  isOpen: boolean;
  open(subject: Subject): void;
  close(): void;
};

/** The state of a sheet that is about one row of a list. */
export function useSheetSubject<Subject>(): SheetSubject<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    subject,
    isOpen,
    open(nextSubject) {
      setSubject(nextSubject);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
