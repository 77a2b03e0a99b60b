import { create } from 'zustand';

/** True from opening the gallery until its photos are stored. iOS reports no change of app state for it. */
export const useIsPhotoPickerOpen = create<boolean>(() => false);
