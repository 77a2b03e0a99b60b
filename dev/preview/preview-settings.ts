import type { PermissionStatus } from '@/services/services';

import type { Login } from '../demo/demo-logins';

/** `refusing` answers every request with 503; `offline` also reports no connectivity. Both drop the socket. */
export type NetworkMode = 'online' | 'slow' | 'offline' | 'refusing';

export type Coordinates = { lat: number; lng: number; accuracyMetres: number };

export type Display = { width: number; height: number; insetTop: number; insetBottom: number };

export const DISPLAYS = {
  phone: { width: 390, height: 844, insetTop: 54, insetBottom: 34 },
  'small-phone': { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  'tablet-landscape': { width: 1180, height: 820, insetTop: 24, insetBottom: 20 },
  'tablet-portrait': { width: 820, height: 1180, insetTop: 24, insetBottom: 20 },
} satisfies Record<string, Display>;

export type DisplayName = keyof typeof DISPLAYS;

/** The state of the imitated device. It persists across reloads. */
export type PreviewSettings = {
  /** Null selects the development server on the preview's host. */
  serverUrl: string | null;
  /** The next start signs in with this login and clears it. */
  pendingLogin: Login | null;
  isFrameEnabled: boolean;
  /** Sets the frame's size and the safe-area insets. Null means no insets. */
  displayName: DisplayName | null;
  /** Enlarges text only under Chromium's mobile emulation. */
  textScale: number;
  /** The device's language as a BCP 47 tag, which the app reads when it starts. Null selects the browser's. */
  locale: string | null;
  clockOffsetMs: number;
  networkMode: NetworkMode;
  /** Null means that no fix arrives until a position is set. */
  position: Coordinates | null;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** `file` opens the browser's file chooser. */
  photoSource: 'generated' | 'file';
  /** The number of generated photos that the user selects in the gallery. */
  galleryPhotoCount: number;
};

export const SETTINGS_STORAGE_KEY = 'preview-settings';

export const DEFAULT_POSITION: Coordinates = { lat: -26.2041, lng: 28.0473, accuracyMetres: 6 };

export const DEFAULT_SETTINGS: PreviewSettings = {
  serverUrl: null,
  pendingLogin: null,
  isFrameEnabled: true,
  displayName: null,
  textScale: 1,
  locale: null,
  clockOffsetMs: 0,
  networkMode: 'online',
  position: DEFAULT_POSITION,
  cameraPermission: 'granted',
  locationPermission: 'granted',
  photoSource: 'generated',
  galleryPhotoCount: 1,
};
