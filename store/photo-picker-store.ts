import { create } from 'zustand';

/** True while the system's camera or gallery covers the app. iOS reports no change of app state for either. */
export const useIsPhotoPickerOpen = create<boolean>(() => false);

export async function trackPhotoPicker<Result>(openPicker: () => Promise<Result>): Promise<Result> {
  useIsPhotoPickerOpen.setState(true);
  try {
    return await openPicker();
  } finally {
    useIsPhotoPickerOpen.setState(false);
  }
}
