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
