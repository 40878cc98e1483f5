import { buildSite, serve } from './site.mjs';

const port = Number(process.env.PORT || 8173);

function stop(message) {
  console.error(message);
  process.exit(1);
}

const serveOrStop = () =>
  serve(port).catch((error) =>
    stop(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is busy. The browser keeps one notebook for each port, so no other is tried: stop what is using it, or set PORT.`
        : `Cannot listen on port ${port}: ${error.message}`,
    ),
  );

if (!Number.isInteger(port) || port < 1 || port > 65535) {
  stop(`PORT must be a number from 1 to 65535, not "${process.env.PORT}".`);
}

// Finds a busy port before the build, not after.
await (await serveOrStop()).close();
buildSite();
console.log(`\nMistake Notebook is at ${(await serveOrStop()).url}`);
