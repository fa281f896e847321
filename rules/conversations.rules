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
