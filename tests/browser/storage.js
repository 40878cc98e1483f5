/** Reaches the browser's storage behind the app's back, from a page of the same origin. */

/**
 * Leaves the app and defines `databaseFile` in the page. sqlite-wasm keeps each database under a
 * random name, after a 4096-byte header that starts with its real one.
 */
async function goBehindApp(page) {
  await page.goto(new URL('/icon.svg', page.url()).href);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
    for await (const handle of (await pool.getDirectoryHandle('.opaque')).values()) {
      if ((await (await handle.getFile()).slice(0, 13).text()) === '/notebook.db\0') {
        window.databaseFile = handle;
      }
    }
    window.imageFolder = await root.getDirectoryHandle('images', { create: true });
  });
}

export const dataUrl = (bytes) => `data:;base64,${bytes.toString('base64')}`;

/**
 * Writes files of the notebook, which must have been opened once, and starts the app again.
 * @param sources For each path, the URL of its bytes, or null to remove it.
 */
export async function plantFiles(page, sources) {
  await goBehindApp(page);
  await page.evaluate(async (entries) => {
    async function write(handle, parts) {
      // The app's worker lets go of its files a moment after the page is left.
      let stream;
      while (!(stream = await handle.createWritable().catch(() => null))) {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      for (const part of parts) {
        await stream.write(part);
      }
      await stream.close();
    }

    for (const [path, url] of entries) {
      const name = path.replace('images/', '');
      const bytes = url && (await (await fetch(url)).arrayBuffer());
      if (path === 'notebook.db') {
        const header = await (await window.databaseFile.getFile()).slice(0, 4096).arrayBuffer();
        await write(window.databaseFile, [header, bytes]);
      } else if (url) {
        await write(await window.imageFolder.getFileHandle(name, { create: true }), [bytes]);
      } else {
        await window.imageFolder.removeEntry(name);
      }
    }
  }, Object.entries(sources));
  await page.goto(new URL('/', page.url()).href);
}

/** Every file of the notebook, by path. Leaves the app closed. */
export async function readFiles(page) {
  await goBehindApp(page);
  const entries = await page.evaluate(async () => {
    const blobs = [['notebook.db', (await window.databaseFile.getFile()).slice(4096)]];
    for await (const [name, handle] of window.imageFolder) {
      blobs.push([`images/${name}`, await handle.getFile()]);
    }
    return Promise.all(
      blobs.map(async ([path, blob]) => [path, new Uint8Array(await blob.arrayBuffer())]),
    );
  });
  return Object.fromEntries(entries.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}
