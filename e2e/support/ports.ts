/** Not the ports of `npm run dev`, so that both can run at once. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5273);
export const API_PORT = PREVIEW_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
