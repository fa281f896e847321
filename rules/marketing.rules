// A piece's state, approval and files are not among the fields that its owner may write.
match /studios/{studioId}/marketingPieces/{id} {
  function isSlide(data, index) {
    return index >= data.assetIds.size() || (isId(data.assetIds[index]) && isText(data.headlines[index], 120));
  }
  function hasSlides(data) {
    let count = data.assetIds.size();
    return data.assetIds is list && data.headlines is list && data.layouts is list
      && isWhole(count, data.format == 'carousel' ? 2 : 1, {'post': 1, 'carousel': 10, 'reel': 6}[data.format])
      && data.headlines.size() == count && data.layouts.size() == count
      && data.layouts.hasOnly(['cover', 'gallery', 'band', 'arch', 'compare'])
      && isSlide(data, 0) && isSlide(data, 1) && isSlide(data, 2) && isSlide(data, 3) && isSlide(data, 4)
      && isSlide(data, 5) && isSlide(data, 6) && isSlide(data, 7) && isSlide(data, 8) && isSlide(data, 9);
  }
  function isPiece(data) {
    return isName(data.title) && isText(data.title, 48) && data.format in ['post', 'carousel', 'reel']
      && isLink(data.projectId) && isText(data.caption, 2200) && hasSlides(data);
  }
  allow read: if isMember(studioId);
  allow create, update: if isPiece(request.resource.data)
    && writesOwn(studioId, ['title', 'format', 'projectId', 'assetIds', 'headlines', 'layouts', 'caption']);
}
