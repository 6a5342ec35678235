export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = getPreviewUrl(API_PORT);

export function getPreviewUrl(apiPort: number) {
  return `http://127.0.0.1:${PREVIEW_PORT}/?apiPort=${apiPort}`;
}
