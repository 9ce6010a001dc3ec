// Some time after the first screen, so that storing the app for offline use never slows it.
window.addEventListener('load', () =>
  setTimeout(() => navigator.serviceWorker?.register('/app/service-worker.js'), 1000),
);
