rules_version = '2';

// Whatever is not allowed here is denied. A client writes only under its own
// users/{userId}; everything else is written by the server.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && request.auth.token.get('email_verified', false) == true;
    }

    function ownProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function mayWrite(userId) {
      return isOwner(userId) && ownProfile().deletionRequestedAt == null;
    }

    function mayPost(userId) {
      let bannedUntil = ownProfile().bannedUntil;
      return mayWrite(userId) && (bannedUntil == null || bannedUntil <= request.time.toMillis());
    }

    // A token keeps its claim for up to an hour, so the profile must agree.
    function isModerator() {
      return request.auth != null
        && request.auth.token.get('moderator', false) == true
        && ownProfile().role == 'moderator'
        && mayPost(request.auth.uid);
    }

    // What is being written

    function hasExactly(map, keys) {
      return map is map && map.keys().hasAll(keys) && map.keys().hasOnly(keys);
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isBetween(value, lowest, highest) {
      return value is number && value >= lowest && value <= highest;
    }

    function isPoint(value) {
      return hasExactly(value, ['lat', 'lng'])
        && isBetween(value.lat, -90, 90)
        && isBetween(value.lng, -180, 180);
    }

    function isVehicle(value) {
      return hasExactly(value, ['vehicleClass', 'fuelType', 'consumption'])
        && value.vehicleClass in ['car', 'car_trailer', 'camper', 'bus', 'truck']
        && value.fuelType in ['petrol', 'diesel', 'lpg', 'ev']
        && isBetween(value.consumption, 0, 200)
        && value.consumption > 0;
    }

    // Public data

    match /crossings/{gateId} {
      allow read: if true;
    }

    match /cameras/{cameraId} {
      allow read: if true;
    }

    match /estimates/{gateId} {
      allow read: if true;
    }

    match /waitHistory/{gateAndDay} {
      allow read: if true;
    }

    match /waitPatterns/all {
      allow get: if true;
    }

    match /reports/{reportId} {
      allow read: if resource.data.status == 'visible' || isModerator();
    }

    match /countryCosts/{country} {
      allow read: if true;
    }

    // The community

    match /messages/{messageId} {
      allow read: if resource.data.status == 'visible' || isModerator();
    }

    match /images/{messageId} {
      allow get: if get(/databases/$(database)/documents/messages/$(messageId)).data.status == 'visible'
        || isModerator();
    }

    match /tips/{tipId} {
      allow read: if resource.data.status == 'visible' || isModerator();
    }

    match /moderationQueue/{targetKey} {
      allow read: if isModerator();
    }

    // A driver's own data

    match /users/{userId} {
      function changesOnlyOwnFields(profile) {
        return profile.diff(resource.data).affectedKeys()
            .hasOnly(['displayName', 'language', 'vehicle', 'mutedAlerts', 'timeCrossings'])
          && (profile.displayName == null
            || (isText(profile.displayName, 30) && profile.displayName.trim().size() >= 2))
          && profile.language in [null, 'tr', 'en', 'de']
          && isVehicle(profile.vehicle)
          && profile.mutedAlerts is list
          && profile.mutedAlerts.size() <= 4
          && profile.mutedAlerts.hasOnly(['betterGate', 'crossingTimed', 'tripReminder', 'messages'])
          && profile.timeCrossings is bool;
      }

      allow get: if isOwner(userId);
      allow update: if mayWrite(userId) && changesOnlyOwnFields(request.resource.data);

      match /routes/{routeId} {
        function isSavedRoute(saved) {
          return hasExactly(saved, ['name', 'gateId', 'route', 'createdAt'])
            && isText(saved.name, 80)
            && saved.name.trim().size() > 0
            && (saved.gateId == null || isText(saved.gateId, 40))
            && saved.route.size() <= 30
            && isText(saved.route.polyline, 600000)
            && saved.route.get('steps', []).size() <= 5000
            && saved.route.distanceKm is number
            && saved.route.durationMin is number
            && saved.createdAt is int;
        }

        allow read: if isOwner(userId);
        allow create, update: if mayWrite(userId) && isSavedRoute(request.resource.data);
        allow delete: if mayWrite(userId);
      }

      match /navSessions/current {
        function isNavSession(session) {
          return hasExactly(session,
              ['routeId', 'stepIndex', 'lastLat', 'lastLng', 'state', 'updatedAt', 'expiresAt'])
            && isText(session.routeId, 40)
            && session.stepIndex is int
            && (session.lastLat == null || isBetween(session.lastLat, -90, 90))
            && (session.lastLng == null || isBetween(session.lastLng, -180, 180))
            && session.state in ['active', 'paused', 'ended']
            && session.updatedAt is int
            && session.expiresAt is timestamp;
        }

        allow get: if isOwner(userId);
        allow create, update: if mayWrite(userId) && isNavSession(request.resource.data);
      }

      match /blocks/{blockedId} {
        function isBlock(block) {
          return hasExactly(block, ['blockedId', 'name'])
            && block.blockedId == blockedId
            && blockedId != userId
            && isText(blockedId, 128)
            && isText(block.name, 30);
        }

        allow read: if isOwner(userId);
        allow create, update: if mayWrite(userId) && isBlock(request.resource.data);
        allow delete: if mayWrite(userId);
      }

      // A flag or a vote is named after its target and is final, so each counts once.
      match /flags/{targetKey} {
        function isFlag(flag) {
          return hasExactly(flag, ['targetType', 'targetId', 'reason', 'counted', 'createdAt'])
            && flag.targetType in ['message', 'report', 'tip']
            && flag.targetId.matches('[A-Za-z0-9-]{1,40}')
            && targetKey == flag.targetType + '_' + flag.targetId
            && flag.reason in ['spam', 'abuse', 'wrong', 'private', 'other']
            && flag.counted == false
            && flag.createdAt is int;
        }

        allow read: if isOwner(userId) || isModerator();
        allow create: if mayPost(userId) && isFlag(request.resource.data);
      }

      match /votes/{tipId} {
        allow read: if isOwner(userId);
        allow create: if mayPost(userId)
          && request.resource.data == {'counted': false}
          && get(/databases/$(database)/documents/tips/$(tipId)).data.status == 'visible';
      }

      // Rules cannot count documents. So a plan is written together with the
      // list of the driver's plans, and the limit is held on that one document.
      match /lists/plans {
        function planExists(planId) {
          return existsAfter(/databases/$(database)/documents/users/$(userId)/plans/$(planId));
        }

        function followsThePlans(before, after) {
          let added = after.removeAll(before);
          let removed = before.removeAll(after);
          return added.size() + removed.size() <= 1
            && (removed.size() == 0 || !planExists(removed[0]))
            && (added.size() == 0
              || (planExists(added[0]) && (after.size() == 1 || ownProfile().premium)));
        }

        allow create, update: if mayWrite(userId)
          && hasExactly(request.resource.data, ['ids'])
          && followsThePlans(resource == null ? [] : resource.data.ids, request.resource.data.ids);
      }

      match /plans/{planId} {
        function isListed() {
          return planId in
            getAfter(/databases/$(database)/documents/users/$(userId)/lists/plans).data.ids;
        }

        function isList(value, longest) {
          return value is list && value.size() <= longest;
        }

        function isWay(way) {
          return hasExactly(way, ['departureAt', 'stops', 'gateIds', 'borders'])
            && way.departureAt is number
            && isList(way.stops, 20)
            && isList(way.gateIds, 30)
            && isList(way.borders, 30);
        }

        function isPlan(plan) {
          return hasExactly(plan, ['origin', 'destination', 'vehicle', 'budget', 'out', 'back',
              'bought', 'costTotalEur', 'costComplete', 'updatedAt'])
            && isText(plan.origin.label, 120)
            && isText(plan.destination.label, 120)
            && isVehicle(plan.vehicle)
            && isList(plan.budget.extras, 30)
            && isWay(plan.out)
            && (plan.back == null
              || (isWay(plan.back) && plan.out.stops.size() + plan.back.stops.size() <= 20))
            && isList(plan.bought, 200)
            && (plan.costTotalEur == null || plan.costTotalEur is number)
            && plan.costComplete is bool
            && plan.updatedAt is int;
        }

        allow read: if isOwner(userId);
        allow create, update: if mayWrite(userId) && isPlan(request.resource.data) && isListed();
        allow delete: if mayWrite(userId) && !isListed();
      }

      // A banned driver may submit, so that the verdict can tell them until when.
      match /submissions/{submissionId} {
        function namesQueue(payload) {
          return isText(payload.gateId, 40)
            && payload.direction in ['toTR', 'fromTR']
            && payload.lane in ['car', 'bus', 'truck'];
        }

        function isReport(payload) {
          return hasExactly(payload,
              ['gateId', 'direction', 'lane', 'minutes', 'stillWaiting', 'lanesOpen', 'note', 'position'])
            && namesQueue(payload)
            && isBetween(payload.minutes, 0, 720)
            && payload.stillWaiting is bool
            && (payload.lanesOpen == null || payload.lanesOpen is int)
            && isText(payload.note, 280)
            && (payload.position == null || isPoint(payload.position));
        }

        function isCrossing(payload) {
          return hasExactly(payload, ['gateId', 'direction', 'lane', 'startedAt', 'endedAt', 'start', 'end'])
            && namesQueue(payload)
            && payload.startedAt is number
            && payload.endedAt is number
            && isPoint(payload.start)
            && isPoint(payload.end);
        }

        // 400,000 characters of base64 are 300 KB.
        function isMessage(payload) {
          return hasExactly(payload, ['channelId', 'text', 'image'])
            && isText(payload.channelId, 10)
            && isText(payload.text, 1000)
            && (payload.image == null || isText(payload.image, 400000));
        }

        function isTip(payload) {
          return hasExactly(payload, ['country', 'category', 'text'])
            && isText(payload.country, 2)
            && isText(payload.category, 10)
            && isText(payload.text, 1000);
        }

        function isSubmission(submission) {
          return hasExactly(submission, ['kind', 'payload', 'madeAt', 'status'])
            && submission.status == 'pending'
            && submission.madeAt is int
            && isBetween(submission.madeAt, 0, 9999999999999)
            && ((submission.kind == 'report' && isReport(submission.payload))
              || (submission.kind == 'crossing' && isCrossing(submission.payload))
              || (submission.kind == 'message' && isMessage(submission.payload))
              || (submission.kind == 'tip' && isTip(submission.payload)));
        }

        allow get: if isOwner(userId);
        allow create: if mayWrite(userId) && isSubmission(request.resource.data);
      }
    }
  }
}
