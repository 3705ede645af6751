import axios from 'axios';

/** An exported preview is served by the API's own process. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

/** The control routes of server/dev/controls. */
export const devServer = axios.create({ baseURL: `${API_URL}/dev` });
