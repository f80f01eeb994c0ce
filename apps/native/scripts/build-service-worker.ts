// Adds the service worker to a finished web export.
const DIST = `${import.meta.dirname}/../dist`;

// Not the barcode decoder: it is large, and a scan cannot be looked up offline.
const kept = new Bun.Glob("**/*.{html,js,css,ttf,ico,png}");

const exportedFiles = await Promise.all(
  [...kept.scanSync(DIST)]
    .filter((path) => path !== "service-worker.js")
    .sort()
    .map(async (path) => ({
      url: `/${path}`,
      // A name that holds its content's hash needs no revision, and can come from the HTTP cache.
      revision: path.includes("/")
        ? null
        : Bun.hash(await Bun.file(`${DIST}/${path}`).bytes()).toString(36),
    })),
);

await Bun.build({
  entrypoints: [`${import.meta.dirname}/service-worker.ts`],
  outdir: DIST,
  format: "iife",
  minify: true,
  define: { EXPORTED_FILES: JSON.stringify(exportedFiles), "process.env.NODE_ENV": '"production"' },
});
