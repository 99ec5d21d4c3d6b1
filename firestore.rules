rules_version = '2';

// A collection without a write rule is written only by Cloud Functions.
// A collection without a match block is closed to every client.
service cloud.firestore {
  match /databases/{database}/documents {

    // Caller

    function getDocument(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getCaller() {
      return getDocument('users', request.auth.uid);
    }

    // An ID token outlives account deletion and password reset by up to an hour.
    function isSignedIn() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'password'
        && isLiveSession(getCaller());
    }

    function isLiveSession(user) {
      return user.deleted_at == null
        && (user.password_reset_at == null
          || (request.auth.token.auth_time + 1) * 1000 > user.password_reset_at.toMillis());
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isUserWithRole(userId, role) {
      return isUser(userId) && getCaller().role == role;
    }

    function isLinkPsychologist(linkId) {
      return linkId != null && isUser(getDocument('careLinks', linkId).psychologist_id);
    }

    function isLinkPatient(linkId) {
      return isUser(getDocument('careLinks', linkId).patient_id);
    }

    function canReadPatientRecord() {
      return isUser(resource.data.patient_id) || isLinkPsychologist(resource.data.link_id);
    }

    // A retried create first reads its own random id to learn whether it already succeeded.
    function isUnusedId() {
      return isSignedIn() && resource == null;
    }

    // Field shapes

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isText(value, minimumLength, maximumLength) {
      return value is string && value.trim().size() >= minimumLength && value.size() <= maximumLength;
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isUuid(value) {
      return value.matches('[0-9a-f-]{36}');
    }

    // Rules have no loops, so a list is padded and then checked index by index.
    function padToTwenty(values, filler) {
      let padding = [filler, filler, filler, filler, filler];
      return values.concat(padding).concat(padding).concat(padding).concat(padding);
    }

    function isContact(data) {
      return isText(data.name, 1, 100) && data.phone.matches('[0-9]{10,11}');
    }

    function isOwnDeviceRecord(data) {
      return isUserWithRole(data.patient_id, 'patient')
        && isInteger(data.utc_offset_minutes, -720, 840)
        && data.received_at == request.time;
    }

    function isActiveLinkOrNull(linkId) {
      return linkId == null || linkId == getCaller().active_link_id;
    }

    // Accounts

    match /users/{userId} {
      function changesOnlyProfile() {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly([
          'name', 'phone', 'language', 'time_zone', 'reminder_time', 'notifications_enabled',
          'push_token', 'emergency_contact'
        ]);
      }

      function isValidProfile(data) {
        return isContact(data)
          && data.language in ['pt', 'en']
          && data.time_zone.matches('[A-Za-z0-9_/+:-]{1,64}')
          && (data.reminder_time == null || data.reminder_time.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
          && data.notifications_enabled is bool
          && (data.push_token == null || isText(data.push_token, 1, 512))
          && (data.emergency_contact == null
            || (data.role == 'patient'
              && hasExactly(data.emergency_contact, ['name', 'phone'])
              && isContact(data.emergency_contact)));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && changesOnlyProfile() && isValidProfile(request.resource.data);
    }

    match /careLinks/{linkId} {
      allow read: if isUser(resource.data.psychologist_id) || isUser(resource.data.patient_id);
    }

    // Patient records

    match /checkIns/{checkInId} {
      function isValidCheckIn(data) {
        return hasExactly(data, [
            'patient_id', 'link_id', 'date', 'mood', 'emotions', 'intensity', 'note',
            'utc_offset_minutes', 'created_at', 'updated_at', 'received_at'
          ])
          && isOwnDeviceRecord(data)
          && isActiveLinkOrNull(data.link_id)
          && data.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && checkInId == data.patient_id + '_' + data.date
          && isInteger(data.mood, 1, 5)
          && (data.intensity == null || isInteger(data.intensity, 0, 10))
          && isText(data.note, 0, 1000)
          && isEmotionList(data.emotions)
          && data.created_at <= data.updated_at;
      }

      function isEmotionList(emotions) {
        return emotions is list
          && emotions.size() <= 5
          && emotions.toSet().size() == emotions.size()
          && emotions.hasOnly([
            'joy', 'calm', 'gratitude', 'anxiety', 'sadness', 'anger', 'hope', 'pride', 'love',
            'tiredness', 'fear', 'loneliness', 'relief', 'motivation', 'confidence', 'guilt',
            'shame', 'frustration'
          ]);
      }

      // The revision was written on its own date, which has begun (within 5 minutes of clock
      // skew) and ended at most graceDays ago.
      function isWrittenInTime(data, graceDays) {
        let dayStart = timestamp.date(int(data.date[0:4]), int(data.date[5:7]), int(data.date[8:10]))
          - duration.value(data.utc_offset_minutes, 'm');
        let dayEnd = dayStart + duration.value(1, 'd');
        return data.updated_at >= dayStart
          && data.updated_at < dayEnd
          && dayStart <= request.time + duration.value(5, 'm')
          && request.time < dayEnd + duration.value(graceDays, 'd');
      }

      // The id, not the data, authorises the owner's get: the create transaction reads it first.
      allow get: if isUser(checkInId[0:checkInId.size() - 11]);
      allow read: if canReadPatientRecord();
      allow create: if isValidCheckIn(request.resource.data) && isWrittenInTime(request.resource.data, 30);
      allow update: if isValidCheckIn(request.resource.data)
        && isWrittenInTime(request.resource.data, 3)
        && request.resource.data.link_id == resource.data.link_id
        && request.resource.data.created_at == resource.data.created_at
        && request.resource.data.updated_at > resource.data.updated_at;
    }

    match /gameSessions/{sessionId} {
      function isValidGameSession(data) {
        return hasExactly(data, [
            'patient_id', 'link_id', 'game', 'score', 'duration_ms', 'utc_offset_minutes',
            'played_at', 'received_at'
          ])
          && isOwnDeviceRecord(data)
          && isActiveLinkOrNull(data.link_id)
          && data.game in ['memory', 'stroop', 'sequence']
          && isInteger(data.score, 0, 100000)
          && isInteger(data.duration_ms, 0, 86400000)
          && data.played_at < request.time + duration.value(1, 'd');
      }

      allow get: if isUnusedId();
      allow read: if canReadPatientRecord();
      allow create: if isUuid(sessionId) && isValidGameSession(request.resource.data);
    }

    match /progress/{patientId} {
      allow get: if isUser(patientId);
    }

    match /achievements/{achievementId} {
      allow read: if isUser(resource.data.patient_id);
    }

    // Activities

    match /templates/{templateId} {
      // A request may evaluate at most 1,000 expressions, so one pattern checks a whole item.
      // The 15 options are split 8 + 7 because RE2 limits nested repetition to 1,000.
      function isValidItem(item) {
        return [item.size(), item.id, item.type, item.prompt, item.options.join('\n')].join('\n')
          .matches('4\n[A-Za-z0-9-]{1,40}\n(text|scale|checklist)\n.{1,300}(\n.{0,120}){1,8}(\n.{0,120}){0,7}');
      }

      function areValidItems(items) {
        let padded = padToTwenty(items, items[0]);
        return items.size() <= 20
          && isValidItem(padded[0]) && isValidItem(padded[1]) && isValidItem(padded[2])
          && isValidItem(padded[3]) && isValidItem(padded[4]) && isValidItem(padded[5])
          && isValidItem(padded[6]) && isValidItem(padded[7]) && isValidItem(padded[8])
          && isValidItem(padded[9]) && isValidItem(padded[10]) && isValidItem(padded[11])
          && isValidItem(padded[12]) && isValidItem(padded[13]) && isValidItem(padded[14])
          && isValidItem(padded[15]) && isValidItem(padded[16]) && isValidItem(padded[17])
          && isValidItem(padded[18]) && isValidItem(padded[19]);
      }

      function isValidTemplate(data) {
        return hasExactly(data, ['psychologist_id', 'title', 'instructions', 'items', 'updated_at'])
          && isUserWithRole(data.psychologist_id, 'psychologist')
          && isText(data.title, 1, 80)
          && isText(data.instructions, 0, 4000)
          && data.updated_at == request.time
          && areValidItems(data.items);
      }

      allow read: if isUser(resource.data.psychologist_id);
      allow delete: if isUnusedId() || isUser(resource.data.psychologist_id);
      allow create, update: if isUuid(templateId)
        && (resource == null || resource.data.psychologist_id == request.auth.uid)
        && isValidTemplate(request.resource.data);
    }

    match /assignments/{assignmentId} {
      allow read: if canReadPatientRecord();
    }

    match /responses/{assignmentId} {
      function isValidAnswer(answer, scaleValues) {
        return answer is string ? answer.size() <= 4000
          : answer is list ? answer.join(',').matches('([0-9]{1,2},?){0,15}')
          : answer in scaleValues;
      }

      function areValidAnswers(answers) {
        let padded = padToTwenty(answers.values(), '');
        let scaleValues = [null, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
        return answers.size() <= 20
          && isValidAnswer(padded[0], scaleValues) && isValidAnswer(padded[1], scaleValues)
          && isValidAnswer(padded[2], scaleValues) && isValidAnswer(padded[3], scaleValues)
          && isValidAnswer(padded[4], scaleValues) && isValidAnswer(padded[5], scaleValues)
          && isValidAnswer(padded[6], scaleValues) && isValidAnswer(padded[7], scaleValues)
          && isValidAnswer(padded[8], scaleValues) && isValidAnswer(padded[9], scaleValues)
          && isValidAnswer(padded[10], scaleValues) && isValidAnswer(padded[11], scaleValues)
          && isValidAnswer(padded[12], scaleValues) && isValidAnswer(padded[13], scaleValues)
          && isValidAnswer(padded[14], scaleValues) && isValidAnswer(padded[15], scaleValues)
          && isValidAnswer(padded[16], scaleValues) && isValidAnswer(padded[17], scaleValues)
          && isValidAnswer(padded[18], scaleValues) && isValidAnswer(padded[19], scaleValues);
      }

      function isValidResponse(data) {
        let assignment = getDocument('assignments', assignmentId);
        let isOpen = assignment.status != 'cancelled' && assignment.link_id == getCaller().active_link_id;
        return hasExactly(data, ['patient_id', 'state', 'answers', 'utc_offset_minutes', 'updated_at', 'received_at'])
          && isOwnDeviceRecord(data)
          && assignment.patient_id == data.patient_id
          && data.state in ['draft', isOpen ? 'submitted' : 'withheld']
          && data.updated_at < request.time + duration.value(1, 'd')
          && areValidAnswers(data.answers);
      }

      // A submission is final. It replaces any draft, while a draft replaces only an older one.
      function canReplaceResponse(data) {
        return resource.data.state == 'draft'
          && (data.state != 'draft' || data.updated_at > resource.data.updated_at);
      }

      allow get: if isUser(getDocument('assignments', assignmentId).patient_id);
      allow list: if isUser(resource.data.patient_id);
      allow create, update: if (resource == null || canReplaceResponse(request.resource.data))
        && isValidResponse(request.resource.data);
    }

    // Messages

    match /messages/{messageId} {
      function isValidMessage(data) {
        let link = getDocument('careLinks', data.link_id);
        let participants = [data.sender_id, data.recipient_id];
        return hasExactly(data, ['link_id', 'sender_id', 'recipient_id', 'kind', 'body', 'created_at', 'read_at'])
          && isUser(data.sender_id)
          && link.status == 'active'
          && ((participants == [link.patient_id, link.psychologist_id] && data.kind == 'text')
            || (participants == [link.psychologist_id, link.patient_id] && data.kind in ['text', 'encouragement']))
          && isText(data.body, 1, 2000)
          && data.created_at == request.time
          && data.read_at == null;
      }

      allow get: if isUnusedId();
      allow read: if isLinkPatient(resource.data.link_id) || isLinkPsychologist(resource.data.link_id);
      allow create: if isUuid(messageId) && isValidMessage(request.resource.data);
    }

    // Clinical follow-up

    match /summaries/{linkId} {
      allow get: if isLinkPsychologist(linkId);
      allow list: if isUser(resource.data.psychologist_id);
    }

    match /timelines/{linkId} {
      allow get: if isLinkPsychologist(linkId);
    }

    match /alerts/{alertId} {
      allow read: if isUser(resource.data.psychologist_id) || isLinkPsychologist(resource.data.link_id);
    }

    function isValidReview(review) {
      return hasExactly(review, ['action', 'episode_ids', 'seen_very_low_revisions'])
        && review.action in ['messaged', 'called', 'next_session', 'referred', 'no_action']
        && isInteger(review.episode_ids.size(), 1, 4)
        && (review.episode_ids.join(',') + ',').matches('([A-Za-z0-9-]{1,64}_[0-9]{1,6},){1,4}')
        && review.seen_very_low_revisions.join(',').matches('([0-9]{1,15},?){0,7}');
    }

    function isValidNoteContent(data) {
      return data.psychologist_id == request.auth.uid
        && isLinkPsychologist(data.link_id)
        && getDocument('careLinks', data.link_id).status in ['active', 'archived']
        && data.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && data.is_deleted is bool
        && (data.kind == 'alert_review'
          ? isText(data.body, 0, 20000) && isValidReview(data.review)
          : isText(data.body, 1, 20000) && data.review == null && data.kind in ['session', 'contact', 'observation']);
    }

    match /noteVersions/{versionId} {
      function isValidVersion(data) {
        return hasExactly(data, [
            'note_id', 'link_id', 'psychologist_id', 'kind', 'date', 'body', 'review', 'is_deleted',
            'parent_ids', 'written_at'
          ])
          && isValidNoteContent(data)
          && data.parent_ids.join(',').matches('([0-9a-f-]{36},?){0,2}')
          && data.written_at is timestamp
          && getAfter(/databases/$(database)/documents/clinicalNotes/$(data.note_id)).data.version_id == versionId;
      }

      allow get: if isUnusedId();
      allow read: if isUser(resource.data.psychologist_id);
      allow create: if isUuid(versionId) && isValidVersion(request.resource.data);
    }

    match /clinicalNotes/{noteId} {
      // Every text a note has had is in an immutable version.
      function matchesVersion(data) {
        let version = getAfter(/databases/$(database)/documents/noteVersions/$(data.version_id)).data;
        return version.note_id == noteId && data.diff(version).changedKeys().size() == 0;
      }

      function isValidConflict(conflict) {
        return hasExactly(conflict, ['version_id', 'body'])
          && isUuid(conflict.version_id)
          && isText(conflict.body, 0, 20000);
      }

      function isValidNote(data) {
        return hasExactly(data, [
            'link_id', 'psychologist_id', 'kind', 'date', 'body', 'review', 'is_deleted',
            'version_id', 'conflict', 'is_edited', 'created_at', 'updated_at'
          ])
          && isUser(data.psychologist_id)
          && matchesVersion(data)
          && (data.conflict == null || isValidConflict(data.conflict))
          && data.is_edited is bool
          && data.created_at is timestamp
          && data.updated_at is timestamp;
      }

      allow get: if isUnusedId();
      allow read: if isUser(resource.data.psychologist_id);
      allow create: if isUuid(noteId) && isValidNote(request.resource.data);
      allow update: if isValidNote(request.resource.data)
        && !request.resource.data.diff(resource.data).affectedKeys().hasAny(['psychologist_id', 'link_id', 'created_at']);
    }
  }
}
