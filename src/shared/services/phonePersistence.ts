import { getReactNativePersistence } from 'firebase/auth';
import { storage } from './storage';

/** Keeps a driver signed in across launches. */
export const phonePersistence = getReactNativePersistence(storage);
