match /users/{userId} {
  allow get: if isUser(userId);
}

match /studios/{studioId}/notifications/{id} {
  allow read: if isMember(studioId) && isUser(resource.data.userId);
  allow update: if isMember(studioId) && isUser(resource.data.userId)
    && changesOnly(['read']) && request.resource.data.read is bool;
}
