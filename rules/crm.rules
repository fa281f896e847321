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
