import { collection, query, where } from 'firebase/firestore';
import { cameraSchema } from '@kervan/domain/cameras/camera';
import { gateSchema } from '@kervan/domain/gates/gate';
import { listFeed } from '../../../shared/services/feed';

export const gatesFeed = listFeed({
  key: 'gates',
  schema: gateSchema,
  stored: true,
  source: db => collection(db, 'crossings'),
});

export function camerasFeed(gateId: string) {
  return listFeed({
    key: `cameras/${gateId}`,
    schema: cameraSchema,
    stored: true,
    source: db =>
      query(collection(db, 'cameras'), where('gateId', '==', gateId)),
  });
}
