import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SignaturePad, type SignaturePadHandle } from '@/components/signature/SignaturePad';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { DraftPhoto } from '@/domain/photos/draft-photo';
import type { Stroke } from '@/domain/photos/signature-path';
import { useAction } from '@/hooks/useAction';

type SignatureSheetProps = {
  readonly isOpen: boolean;
  /** What the signer confirms. */
  readonly statement?: string;
  /** Receives the signature once its file is stored. */
  readonly onSign: (signature: DraftPhoto) => void;
  readonly onClose: () => void;
};

const MAX_PAD_HEIGHT = 240;
const MAX_PAD_WINDOW_RATIO = 0.4;

export function SignatureSheet({ isOpen, statement, onSign, onClose }: SignatureSheetProps): ReactElement {
  const { t } = useTranslation(['checkout', 'common']);
  const account = useAccount();
  const { createUuid } = useServices();
  const padHeight = Math.min(MAX_PAD_HEIGHT, useWindowDimensions().height * MAX_PAD_WINDOW_RATIO);
  const padRef = useRef<SignaturePadHandle>(null);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const isEmpty = strokes.length === 0;

  const save = useAction(async () => {
    if (padRef.current === null) return;
    const signature = { id: createUuid(), taken_at: new Date(account.getCurrentTime()).toISOString() };
    await account.photoFiles.writePhoto(signature.id, await padRef.current.exportPng());
    onSign(signature);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={t('signature.label')}
      subtitle={statement}
      onClose={onClose}
      onClosed={() => setStrokes([])}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common:actions.clear')}
            isDisabled={isEmpty}
            onPress={() => setStrokes([])}
          />
          <Button
            label={t('signature.save')}
            isDisabled={isEmpty}
            isLoading={save.isPending}
            onPress={save.run}
          />
        </ButtonRow>
      }
    >
      <SignaturePad ref={padRef} height={padHeight} strokes={strokes} onChange={setStrokes} />
    </Sheet>
  );
}
