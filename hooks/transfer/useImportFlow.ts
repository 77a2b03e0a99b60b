import { useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { RuleError } from '@/domain/changes/rule-error';
import { LIMITS } from '@/domain/limits';
import type { ImportField, ImportOptions, ImportReport, ImportType } from '@/domain/transfer/import-report';
import { useTransferAction } from '@/hooks/transfer/useTransferAction';
import { useLanguage } from '@/hooks/useLanguage';
import { describeFailure } from '@/services/api/errors';
import type { PickedDocument } from '@/services/services';
import { MIME_TYPES } from '@/services/transfer/download-file';
import { applyImport, previewImport } from '@/services/transfer/import-file';

export type ImportStep = 'file' | 'columns' | 'preview' | 'progress' | 'result';

/** A file, and the server's report on it under `options`. */
export type ReviewedFile = { document: PickedDocument; options: ImportOptions; report: ImportReport };

export type ImportFlow = {
  step: ImportStep;
  /** Null only in the step `file`. */
  file: ReviewedFile | null;
  /** Null until the server starts writing. */
  progressRatio: number | null;
  isPending: boolean;
  errorMessage: string | null;
  /** The import failed in a way that does not say whether it was saved. */
  isOutcomeUnknown: boolean;
  chooseFile(type: ImportType): void;
  /** Reads the file again with other options. */
  changeOptions(changes: Partial<ImportOptions>): void;
  confirmFields(fields: ImportField[]): void;
  startImport(): void;
  showStep(step: 'file' | 'columns'): void;
};

/** The first guess for a file in a legacy code page. The user confirms or changes it. */
const SUGGESTED_ENCODING = 'windows-1252';

/** Android providers give a CSV file any of these types. */
const PICKER_MIME_TYPES = [
  MIME_TYPES.xlsx,
  MIME_TYPES.csv,
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export function useImportFlow(): ImportFlow {
  const { api, sync } = useAccount();
  const { documents, playHaptic } = useServices();
  const language = useLanguage();
  const [step, setStep] = useState<ImportStep>('file');
  const [file, setFile] = useState<ReviewedFile | null>(null);
  const [progressRatio, setProgressRatio] = useState<number | null>(null);
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const action = useTransferAction((task: () => Promise<unknown>) => {
    setIsOutcomeUnknown(false);
    return task();
  });

  async function reviewFile(document: PickedDocument, options: ImportOptions): Promise<ImportReport> {
    const report = await previewImport(api, document, options);
    if (report.row_count === 0 && report.sheet_names.length < 2) throw new RuleError('empty_file');
    setFile({ document, options, report });
    return report;
  }

  async function chooseFile(type: ImportType): Promise<void> {
    const document = await documents.pickDocument(PICKER_MIME_TYPES);
    if (document === null) return;
    if (document.byteCount > LIMITS.importFileBytes) throw new RuleError('file_too_large');
    try {
      await reviewFile(document, { type, language });
    } catch (error) {
      if (describeFailure(error).error_code !== 'encoding_required') throw error;
      await reviewFile(document, { type, language, encoding: SUGGESTED_ENCODING });
    }
    setStep('columns');
  }

  async function confirmFields(current: ReviewedFile, fields: ImportField[]): Promise<void> {
    const isUnchanged = current.report.columns.every(({ field }, index) => field === fields[index]);
    const options = { ...current.options, fields };
    if (isUnchanged) setFile({ ...current, options });
    const report = isUnchanged ? current.report : await reviewFile(current.document, options);
    if (report.missing_field === undefined) setStep('preview');
  }

  async function importFile(current: ReviewedFile): Promise<void> {
    setProgressRatio(null);
    setStep('progress');
    try {
      const report = await applyImport(api, current.document, current.options, setProgressRatio);
      setFile({ ...current, report });
      setStep('result');
      playHaptic('success');
    } catch (error) {
      setIsOutcomeUnknown(describeFailure(error).error_code === 'network_unreachable');
      setStep('preview');
      throw error;
    } finally {
      sync.requestSync();
    }
  }

  function runOnFile(task: (current: ReviewedFile) => Promise<unknown>): void {
    if (file !== null) void action.run(() => task(file));
  }

  return {
    step,
    file,
    progressRatio,
    isOutcomeUnknown,
    isPending: action.isPending,
    errorMessage: action.errorMessage,
    chooseFile: (type) => void action.run(() => chooseFile(type)),
    changeOptions: (changes) =>
      runOnFile(({ document, options }) => reviewFile(document, { ...options, ...changes })),
    confirmFields: (fields) => runOnFile((current) => confirmFields(current, fields)),
    startImport: () => runOnFile(importFile),
    showStep(newStep) {
      action.clearError();
      setStep(newStep);
    },
  };
}
