// After the first load, so that storing the app for offline use never slows it.
window.addEventListener('load', () => navigator.serviceWorker?.register('/app/service-worker.js'));
