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
