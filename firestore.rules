rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever is not allowed here is denied. No client deletes a studio's record: the server leaves a tombstone.

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function membership(studioId) {
      return get(/databases/$(database)/documents/studios/$(studioId)/members/$(request.auth.uid)).data;
    }

    function isMember(studioId) {
      return request.auth != null && membership(studioId).active == true;
    }

    function isStudioOwner(studioId) {
      return isMember(studioId) && membership(studioId).role == 'owner';
    }

    function isText(value, maxChars) {
      return value is string && value.size() <= maxChars;
    }

    // Not blank by JavaScript's trim, which knows more kinds of space than the rules' own.
    function isName(value) {
      return isText(value, 120) && !value.matches('[\\s\\x0B\\p{Z}\\x{FEFF}]*');
    }

    function isOptionalEmail(value) {
      return value == '' || (isText(value, 254)
        && value.matches('[^@,;<>"]+@[^@,;<>".]+([.][^@,;<>".]+)+')
        && value.matches('[^\\s\\x0B\\p{Z}\\x{FEFF}]+'));
    }

    function isId(value) {
      return value is string && value.matches('[\\w-]{1,200}');
    }

    function isLink(value) {
      return value == null || isId(value);
    }

    // timestamp.date fails on a day that the calendar does not have.
    function isDay(value) {
      return value is string && value.matches('\\d{4}-\\d{2}-\\d{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function isWhole(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isOwnFile(file, studioId) {
      let parts = file.path.split('/');
      return file.keys().hasOnly(['path', 'name', 'mime', 'sizeBytes'])
        && isText(file.path, 1000) && file.path.matches('studios(/[\\w-]+){3}/[\\w.-]+')
        && parts[1] == studioId && parts[2] == request.auth.uid && !parts[4].matches('.*[.][.].*')
        && isText(file.name, 200) && file.name != '' && isText(file.mime, 200)
        && isWhole(file.sizeBytes, 0, 26214400);
    }

    // A new document with the server's times and no fields but these.
    function createsOnly(fields) {
      let data = request.resource.data;
      return isId(request.resource.id) && data.keys().hasOnly(fields.concat(['createdAt', 'updatedAt']))
        && data.createdAt == request.time && data.updatedAt == request.time;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields.concat(['updatedAt']))
        && request.resource.data.updatedAt == request.time;
    }

    // A member creates a record as their own, or changes one that is. A tombstone has no owner.
    function writesOwn(studioId, fields) {
      let data = request.resource.data;
      return isMember(studioId) && (resource == null
        ? isUser(data.ownerId) && isUser(data.createdBy) && createsOnly(fields.concat(['ownerId', 'createdBy']))
        : isUser(resource.data.ownerId) && changesOnly(fields));
    }

    match /studios/{studioId} {
      allow get: if isMember(studioId);
    }

    match /studios/{studioId}/members/{id} {
      allow read: if isMember(studioId);
    }

    match /studios/{studioId}/creditEntries/{id} {
      allow read: if isMember(studioId);
    }

    match /studios/{studioId}/actions/{id} {
      allow read: if isMember(studioId) && request.auth.uid in resource.data.readerIds;
    }

    // The server writes the name, since every membership repeats it, and the list of studios.
    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && changesOnly(['voiceOn']) && request.resource.data.voiceOn is bool;
    }

    match /users/{userId}/pushTokens/{deviceId} {
      allow read, delete: if isUser(userId);
      allow create, update: if isUser(userId) && (createsOnly(['token']) || changesOnly(['token']))
        && exists(/databases/$(database)/documents/users/$(userId))
        && isText(request.resource.data.token, 4096) && request.resource.data.token != '';
    }

    match /studios/{studioId}/invites/{id} {
      allow read: if isStudioOwner(studioId);
    }

    match /studios/{studioId}/notifications/{id} {
      allow read: if isMember(studioId) && isUser(resource.data.userId);
      allow update: if isMember(studioId) && isUser(resource.data.userId)
        && changesOnly(['read']) && request.resource.data.read is bool;
    }

    function isReachable(data) {
      return isName(data.name) && isOptionalEmail(data.email) && isText(data.phone, 40) && isText(data.notes, 10000);
    }

    match /studios/{studioId}/leads/{id} {
      function isLead(data) {
        return isReachable(data) && isText(data.source, 120)
          && data.status in ['new', 'contacted', 'qualified', 'lost', 'converted'];
      }
      allow read: if isMember(studioId);
      allow create, update: if isLead(request.resource.data)
        && writesOwn(studioId, ['name', 'email', 'phone', 'notes', 'source', 'status']);
    }

    match /studios/{studioId}/contacts/{id} {
      function isContact(data) {
        return isReachable(data) && isText(data.company, 120) && isText(data.address, 500);
      }
      allow read: if isMember(studioId);
      allow create, update: if isContact(request.resource.data)
        && writesOwn(studioId, ['name', 'email', 'phone', 'notes', 'company', 'address']);
    }

    match /studios/{studioId}/deals/{id} {
      function isDeal(data) {
        return isName(data.title) && isLink(data.contactId) && isWhole(data.value, 0, 1000000000000)
          && data.currency.matches('[A-Z]{3}') && data.stage in ['proposal', 'negotiation', 'won', 'lost']
          && (data.expectedClose == null || isDay(data.expectedClose));
      }
      allow read: if isMember(studioId);
      allow create, update: if isDeal(request.resource.data)
        && writesOwn(studioId, ['title', 'contactId', 'value', 'currency', 'stage', 'expectedClose']);
    }

    match /studios/{studioId}/imports/{id} {
      allow read: if isMember(studioId) && isUser(resource.data.userId);
    }

    // Rules cannot loop, so each list is unrolled. A request may evaluate only 1,000 expressions.

    match /studios/{studioId}/projects/{id} {
      // Twelve phases would not fit the limit through the shared helpers.
      function isPhase(phase) {
        return phase.size() == 4 && phase.id.matches('[\\w-]{1,200}')
          && phase.name.matches('(?s)[^\\s\\p{Z}].{0,119}')
          && phase.percent is int && phase.percent >= 0 && phase.percent <= 100
          && phase.share >= 0 && phase.share <= 100;
      }
      function arePhases(phases, count) {
        return phases is list && count <= 12
          && (count < 1 || isPhase(phases[0])) && (count < 2 || isPhase(phases[1]))
          && (count < 3 || isPhase(phases[2])) && (count < 4 || isPhase(phases[3]))
          && (count < 5 || isPhase(phases[4])) && (count < 6 || isPhase(phases[5]))
          && (count < 7 || isPhase(phases[6])) && (count < 8 || isPhase(phases[7]))
          && (count < 9 || isPhase(phases[8])) && (count < 10 || isPhase(phases[9]))
          && (count < 11 || isPhase(phases[10])) && (count < 12 || isPhase(phases[11]));
      }
      function isProject(data) {
        return isName(data.name) && isLink(data.clientId) && isLink(data.dealId)
          && data.status in ['active', 'on_hold', 'done', 'archived'] && isText(data.siteAddress, 500)
          && arePhases(data.phases, data.phases.size());
      }
      allow read: if isMember(studioId);
      allow create, update: if isProject(request.resource.data)
        && writesOwn(studioId, ['name', 'clientId', 'dealId', 'status', 'siteAddress', 'phases']);
    }

    match /studios/{studioId}/deadlines/{id} {
      function isDeadline(data) {
        return isName(data.title) && isLink(data.projectId) && isDay(data.dueAt) && data.done is bool;
      }
      allow read: if isMember(studioId);
      allow create, update: if isDeadline(request.resource.data)
        && writesOwn(studioId, ['title', 'projectId', 'dueAt', 'done']);
    }

    // A record that was handed over keeps the files that its first owner uploaded.

    match /studios/{studioId}/documents/{id} {
      function isDocument(data) {
        return isName(data.name) && isId(data.projectId)
          && ((resource != null && data.file == resource.data.file) || isOwnFile(data.file, studioId));
      }
      allow read: if isMember(studioId);
      allow create, update: if isDocument(request.resource.data)
        && writesOwn(studioId, ['name', 'projectId', 'file']);
    }

    match /studios/{studioId}/notes/{id} {
      function isPhoto(photo, kept) {
        return photo in kept || isOwnFile(photo, studioId);
      }
      function arePhotos(photos, count, kept) {
        return photos is list && count <= 5
          && (count < 1 || isPhoto(photos[0], kept)) && (count < 2 || isPhoto(photos[1], kept))
          && (count < 3 || isPhoto(photos[2], kept)) && (count < 4 || isPhoto(photos[3], kept))
          && (count < 5 || isPhoto(photos[4], kept));
      }
      function isNote(data) {
        return isId(data.projectId) && isDay(data.day) && isText(data.text, 10000) && data.text.matches('(?s).*[^\\s\\x0B\\p{Z}\\x{FEFF}].*')
          && arePhotos(data.photos, data.photos.size(), resource == null ? [] : resource.data.photos);
      }
      allow read: if isMember(studioId);
      allow create, update: if isNote(request.resource.data)
        && writesOwn(studioId, ['projectId', 'day', 'text', 'photos']);
    }

    match /studios/{studioId}/conversations/{id} {
      function startsPrivate(data) {
        return createsOnly(['title', 'createdBy', 'participantIds', 'lastMessagePreview', 'ownersOnly'])
          && isUser(data.createdBy) && data.participantIds == [request.auth.uid]
          && data.lastMessagePreview == '' && data.ownersOnly == false;
      }
      allow read: if isMember(studioId) && request.auth.uid in resource.data.participantIds;
      allow create: if isMember(studioId) && isName(request.resource.data.title) && startsPrivate(request.resource.data);
      allow update: if isMember(studioId) && isName(request.resource.data.title) && changesOnly(['title'])
        && isUser(resource.data.createdBy) && request.auth.uid in resource.data.participantIds;
    }

    match /studios/{studioId}/conversations/{conversationId}/messages/{id} {
      function conversationPath() {
        return /databases/$(database)/documents/studios/$(studioId)/conversations/$(conversationId);
      }

      function takesPart(conversation) {
        return isMember(studioId) && request.auth.uid in conversation.participantIds
          && (!conversation.ownersOnly || isStudioOwner(studioId));
      }

      // Rules cannot loop, so each place in a list is checked by itself.
      function areOwnFiles(files) {
        let count = files.size();
        return files is list && count <= 5
          && (count < 1 || isOwnFile(files[0], studioId)) && (count < 2 || isOwnFile(files[1], studioId))
          && (count < 3 || isOwnFile(files[2], studioId)) && (count < 4 || isOwnFile(files[3], studioId))
          && (count < 5 || isOwnFile(files[4], studioId));
      }

      // Five files take half of the 1,000 expressions that a request may evaluate, so readers check each mention.
      function isOwnMessage(data) {
        return createsOnly(['role', 'authorId', 'text', 'attachments', 'mentions', 'source', 'voiceReceipt'])
          && data.role == 'user' && isUser(data.authorId) && data.source in ['mobile', 'web']
          && isText(data.text, 8000) && (data.text != '' || data.attachments.size() > 0)
          && isLink(data.voiceReceipt) && areOwnFiles(data.attachments)
          && data.mentions is list && data.mentions.size() <= 20;
      }

      allow read: if takesPart(get(conversationPath()).data);
      // getAfter, because a first message is written together with its conversation.
      allow create: if takesPart(getAfter(conversationPath()).data) && !id.matches('reply-.*')
        && isOwnMessage(request.resource.data);
    }

    // Assets cost credits, so only the server writes them.
    match /studios/{studioId}/assets/{id} {
      allow read: if isMember(studioId);
    }

    // A piece's state, approval and files are not among the fields that its owner may write.
    match /studios/{studioId}/marketingPieces/{id} {
      function isSlide(data, index) {
        return index >= data.assetIds.size() || (isId(data.assetIds[index]) && isText(data.headlines[index], 120));
      }
      function hasSlides(data) {
        let count = data.assetIds.size();
        return data.assetIds is list && data.headlines is list && data.layouts is list
          && isWhole(count, data.format == 'carousel' ? 2 : 1, {'post': 1, 'carousel': 10, 'reel': 6}[data.format])
          && data.headlines.size() == count && data.layouts.size() == count
          && data.layouts.hasOnly(['cover', 'gallery', 'band', 'arch', 'compare'])
          && isSlide(data, 0) && isSlide(data, 1) && isSlide(data, 2) && isSlide(data, 3) && isSlide(data, 4)
          && isSlide(data, 5) && isSlide(data, 6) && isSlide(data, 7) && isSlide(data, 8) && isSlide(data, 9);
      }
      function isPiece(data) {
        return isName(data.title) && isText(data.title, 48) && data.format in ['post', 'carousel', 'reel']
          && isLink(data.projectId) && isText(data.caption, 2200) && hasSlides(data);
      }
      allow read: if isMember(studioId);
      allow create, update: if isPiece(request.resource.data)
        && writesOwn(studioId, ['title', 'format', 'projectId', 'assetIds', 'headlines', 'layouts', 'caption']);
    }

    match /studios/{studioId}/timeEntries/{id} {
      function isLiveProject(projectId) {
        return isId(projectId)
          && 'name' in get(/databases/$(database)/documents/studios/$(studioId)/projects/$(projectId)).data;
      }
      function isTimeEntry(data) {
        return isLink(data.phaseId) && isDay(data.day) && data.day.matches('20.*')
          && isWhole(data.minutes, 1, 1440) && data.billable is bool && isText(data.note, 500)
          && isLiveProject(data.projectId);
      }
      // Only the server sets `invoiceId`.
      function isUnlocked() {
        return resource == null || resource.data.get('invoiceId', null) == null;
      }
      allow read: if isStudioOwner(studioId) || (isMember(studioId) && isUser(resource.data.ownerId));
      allow create, update: if writesOwn(studioId, ['projectId', 'phaseId', 'day', 'minutes', 'billable', 'note'])
        && isUnlocked() && isTimeEntry(request.resource.data);
    }

    match /studios/{studioId}/invoices/{id} {
      allow read: if isStudioOwner(studioId);
    }

    match /studios/{studioId}/payments/{id} {
      allow read: if isStudioOwner(studioId);
    }

    match /studios/{studioId}/fees/{id} {
      allow read: if isStudioOwner(studioId);
    }

    match /studios/{studioId}/billing/{id} {
      allow read: if isStudioOwner(studioId);
    }

    match /studios/{studioId}/lessonProgress/{id} {
      function isOwnTick(data) {
        return isMember(studioId) && isUser(data.userId) && isId(data.lessonId) && data.done is bool
          && id == data.userId + '_' + data.lessonId;
      }
      allow read: if isMember(studioId) && isUser(resource.data.userId);
      allow create: if isOwnTick(request.resource.data) && createsOnly(['userId', 'lessonId', 'done']);
      allow update: if isOwnTick(request.resource.data) && changesOnly(['done']);
    }
  }
}
