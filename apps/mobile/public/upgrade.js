// On a page that fetches nothing more: a request during the change wakes the old worker, and Chrome then keeps it on.
const goOn = () => location.replace(`/app/${location.hash.slice(1)}`);
// Another tab may be keeping the old worker busy.
setTimeout(goOn, 5000);
navigator.serviceWorker.addEventListener('controllerchange', goOn);

const { waiting } = await navigator.serviceWorker.ready;
if (waiting) waiting.postMessage({ type: 'SKIP_WAITING' });
else goOn();
