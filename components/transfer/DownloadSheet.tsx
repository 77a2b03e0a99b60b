import { format } from 'date-fns';
import { useRef, type ReactElement, type ReactNode } from 'react';

import { OnlineButton } from '@/components/sync/OnlineButton';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useTransferAction } from '@/hooks/transfer/useTransferAction';
import { useAction } from '@/hooks/useAction';
import { downloadFile, type Download, type DownloadedFile } from '@/services/transfer/download-file';

type DownloadSheetProps = {
  readonly isOpen: boolean;
  readonly title: string;
  readonly subtitle?: string;
  readonly actionLabel: string;
  /** Null while the form in `children` is incomplete. */
  readonly download: Download | null;
  readonly onClose: () => void;
  readonly children: ReactNode;
};

/** Downloads a file, closes, and then hands the file to the system's share sheet. */
export function DownloadSheet({
  actionLabel,
  download,
  onClose,
  children,
  ...sheetProps
}: DownloadSheetProps): ReactElement {
  const services = useServices();
  const account = useAccount();
  const downloadedFileRef = useRef<DownloadedFile | null>(null);
  const isDismissedRef = useRef(false);
  const share = useAction(services.documents.shareFile);

  const action = useTransferAction(async (request: Download) => {
    isDismissedRef.current = false;
    const file = await downloadFile(
      services,
      account,
      request,
      format(account.getCurrentTime(), 'yyyy-MM-dd'),
    );
    if (isDismissedRef.current) return;
    downloadedFileRef.current = file;
    onClose();
  });

  function dismissSheet(): void {
    isDismissedRef.current = true;
    onClose();
  }

  function shareDownloadedFile(): void {
    action.clearError();
    if (downloadedFileRef.current !== null) void share.run(downloadedFileRef.current);
    downloadedFileRef.current = null;
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <OnlineButton
          icon="share-outline"
          label={actionLabel}
          isDisabled={download === null}
          isLoading={action.isPending}
          onPress={() => download && void action.run(download)}
        />
      }
      onClose={dismissSheet}
      onClosed={shareDownloadedFile}
    >
      {action.errorMessage !== null && <Banner tone="danger" message={action.errorMessage} />}
      {children}
    </Sheet>
  );
}
