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
