import { findBestLanguageTag } from 'react-native-localize';
import { languageSchema } from '@kervan/domain/language';
import type { Backend } from '../shared/services/backend';
import type { Services } from '../shared/types/services';
import { CameraStream } from './CameraStream';
import { connection } from './connection';
import { dictation } from './dictation';
import { display } from './display';
import { imagePicker } from './imagePicker';
import { localPush } from './localPush';
import { location } from './location';
import { reminders } from './reminders';
import { noBilling } from './noBilling';
import { Pager } from './Pager';
import { voice } from './voice';
import { RouteMap } from './RouteMap';

export function deviceServices(backend: Backend): Services {
  return {
    backend,
    phoneLanguage:
      findBestLanguageTag(languageSchema.options)?.languageTag ?? 'en',
    connection,
    location,
    display,
    voice,
    dictation,
    push: localPush,
    reminders,
    billing: noBilling,
    imagePicker,
    CameraStream,
    RouteMap,
    Pager,
  };
}
