// Some time after the first screen, so that storing the app for offline use never slows it.
window.addEventListener('load', () =>
  setTimeout(() => navigator.serviceWorker?.register('/app/service-worker.js'), 1000),
);

// Left to itself, a browser keeps the old version through any number of reloads, until its last tab is closed.
if (performance.getEntriesByType('navigation')[0]?.type === 'reload')
  navigator.serviceWorker?.ready.then(({ waiting }) => {
    if (!waiting) return;
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  });
