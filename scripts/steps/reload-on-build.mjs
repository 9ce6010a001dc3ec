// Added to the web app by `npm run dev` only. The page names its bundles by content, so a new page is a new build.
const readPage = () =>
  fetch('/app/').then(
    (response) => (response.ok ? response.text() : null),
    () => null,
  );
const loaded = await readPage();
setInterval(async () => {
  const latest = await readPage();
  if (latest?.includes('reload-on-build') && latest !== loaded) location.reload();
}, 1000);
