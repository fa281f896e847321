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
