import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { getInputBoxStyle } from '@/components/ui/get-input-box-style';
import { IconButton } from '@/components/ui/IconButton';
import { SIZES, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { LIMITS } from '@/domain/limits';
import type { Task } from '@/domain/rows';
import { useNoteDraft } from '@/hooks/tasks/useNoteDraft';
import { useTheme } from '@/hooks/useTheme';

type NoteComposerProps = {
  readonly task: Task;
  /** Called when the field gets the focus, and before a note is sent. */
  readonly onCompose: () => void;
};

export function NoteComposer({ task, onCompose }: NoteComposerProps): ReactElement {
  const { t } = useTranslation(['tasks', 'photos']);
  const theme = useTheme();
  const { note, isLoaded, canSend, updateNote, sendNote } = useNoteDraft(task);
  const [isFocused, setIsFocused] = useState(false);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  return (
    <>
      <PhotoStrip
        photos={note.photos}
        tileSize={68}
        isScrollable
        hasRemoveButtons
        onRemove={(photoId) => updateNote({ photos: note.photos.filter(({ id }) => id !== photoId) })}
      />
      <View style={styles.row}>
        <IconButton
          icon="camera-outline"
          label={t('photos:add')}
          onPress={() => setIsSourceSheetOpen(true)}
        />
        <View style={[getInputBoxStyle(theme, false, isFocused), styles.inputBox]}>
          <TextInput
            aria-label={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            placeholderTextColor={theme.colors.secondaryText}
            keyboardAppearance={theme.isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            editable={isLoaded}
            value={note.text}
            onChangeText={(text) => updateNote({ text })}
            onFocus={() => {
              setIsFocused(true);
              onCompose();
            }}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { color: theme.colors.text }]}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('composer.send')}
          isDisabled={!canSend}
          onPress={() => {
            onCompose();
            void sendNote();
          }}
        />
      </View>
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        remainingCount={LIMITS.photoCount - note.photos.length}
        onAdd={(photos) => updateNote({ photos: [...note.photos, ...photos] })}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  inputBox: { flex: 1, minHeight: SIZES.touchTarget, borderRadius: SIZES.touchTarget / 2 },
  input: {
    ...TEXT_VARIANTS.body,
    flex: 1,
    minWidth: 0,
    maxHeight: 130,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: 10,
  },
});
