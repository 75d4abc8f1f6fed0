// Everything that an entry point hands to the app. Release builds get the real
// things from src/device; the browser preview and the tests get stand-ins.
import type { ComponentType, ReactElement } from 'react';
import type { Fix } from '@kervan/domain/geo';
import type { Language } from '@kervan/domain/language';
import type { Backend } from '../services/backend';
import type { DictationService } from './dictation';
import type { RouteMapProps } from './map';
import type { BillingService } from './billing';
import type { ReminderService } from './reminders';

export type Unsubscribe = () => void;

export interface ConnectionService {
  /** Reports the present state, and then every change. */
  watch(onChange: (online: boolean) => void): Unsubscribe;
}

export interface LocationService {
  /** Asks the driver, unless they have answered before. */
  requestPermission(): Promise<boolean>;
  watch(onFix: (fix: Fix) => void): Unsubscribe;
  /**
   * Keeps fixes coming with the screen off, under an ongoing notification. The
   * first call must come while the app is in front.
   */
  keepRunning(notice: PushMessage): Unsubscribe;
}

export interface DisplayService {
  keepAwake(): Unsubscribe;
}

export interface VoiceService {
  /** Queues the text behind whatever is being said. Music is turned down meanwhile. */
  speak(text: string, language: Language): Promise<void>;
  /** Falls silent, and empties the queue. */
  stop(): Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Ties this phone to a driver who has signed in. */
  register(userId: string): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  show(message: PushMessage): Promise<void>;
}

export interface CameraStreamProps {
  url: string;
  onError(): void;
}

export interface ImagePickerService {
  /** A photo from the gallery, downsized, as base64. Null if the driver cancels. */
  pick(): Promise<string | null>;
}

export interface PagerProps {
  page: number;
  onPageChange(page: number): void;
  children: ReactElement[];
}

export interface Services {
  backend: Backend;
  phoneLanguage: Language;
  connection: ConnectionService;
  location: LocationService;
  display: DisplayService;
  voice: VoiceService;
  dictation: DictationService;
  push: PushService;
  reminders: ReminderService;
  billing: BillingService;
  imagePicker: ImagePickerService;
  CameraStream: ComponentType<CameraStreamProps>;
  RouteMap: ComponentType<RouteMapProps>;
  Pager: ComponentType<PagerProps>;
}
