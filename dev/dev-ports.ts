/** The port of the Go server under `npm run dev`, and of the fake API under `npm run dev:fake`. */
export const API_PORT = 8080;

/** Expo's default port. */
export const PREVIEW_PORT = 8081;
