import { Platform } from 'react-native';

declare const process: { env: { BACKEND_URL?: string } };

/** The Android emulator knows its host by this address. */
const DEVELOPMENT_URL = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

/** Written into the bundle by babel.config.js. */
export const backendUrl: string = process.env.BACKEND_URL ?? DEVELOPMENT_URL;
