// Some time after the first screen, so that storing the app for offline use never slows it.
window.addEventListener('load', () =>
  setTimeout(() => navigator.serviceWorker?.register('/app/service-worker.js'), 1000),
);

// Left to itself, a browser keeps the old version through any number of reloads, until its last tab is closed.
const [visit] = performance.getEntriesByType('navigation');
if (visit?.type === 'reload')
  navigator.serviceWorker?.ready.then(({ waiting }) => {
    if (waiting) location.replace(`/app/upgrade.html#${visit.name.slice(`${location.origin}/app/`.length)}`);
  });
