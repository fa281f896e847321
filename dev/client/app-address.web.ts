export function appAddress() {
  return new URL(window.location.href);
}
