// Assets cost credits, so only the server writes them.
match /studios/{studioId}/assets/{id} {
  allow read: if isMember(studioId);
}
