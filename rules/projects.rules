match /studios/{studioId}/projects/{id} {
  allow read: if isMember(studioId);
}

match /studios/{studioId}/deadlines/{id} {
  function isDeadline(data) {
    return isName(data.title) && isLink(data.projectId) && isDay(data.dueAt) && data.done is bool;
  }
  allow read: if isMember(studioId);
  allow create, update: if isDeadline(request.resource.data)
    && writesOwn(studioId, ['title', 'projectId', 'dueAt', 'done']);
}
