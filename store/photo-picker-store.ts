import { create } from 'zustand';

/**
 * True from opening the system's camera or gallery until its photos are stored. iOS reports no change of app state
 * for either.
 */
export const useIsPhotoPickerOpen = create<boolean>(() => false);
