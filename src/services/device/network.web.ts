// Where the browser has `navigator.connection`, NetInfo listens only to that and misses these events.
export function watchNetwork(onChange: (hasNetwork: boolean) => void) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
