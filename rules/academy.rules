match /studios/{studioId}/lessonProgress/{id} {
  function isOwnTick(data) {
    return isMember(studioId) && isUser(data.userId) && isId(data.lessonId) && data.done is bool
      && id == data.userId + '_' + data.lessonId;
  }
  allow read: if isMember(studioId) && isUser(resource.data.userId);
  allow create: if isOwnTick(request.resource.data) && createsOnly(['userId', 'lessonId', 'done']);
  allow update: if isOwnTick(request.resource.data) && changesOnly(['done']);
}
