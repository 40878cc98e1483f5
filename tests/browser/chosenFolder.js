/** No test can work Chromium's folder picker, so it gives a real folder of the origin's own storage. */
export const pickPrivateFolder = (context) =>
  context.addInitScript(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Backups', { create: true });
  });

export const filesInFolder = (page) =>
  page.evaluate(async () => {
    const files = await Array.fromAsync((await window.showDirectoryPicker()).values());
    const sizes = await Promise.all(
      files.map((file) =>
        file.getFile().then(
          ({ size }) => size,
          () => 0,
        ),
      ),
    );
    return files
      .flatMap(({ name }, n) => (name.endsWith('.zip') && sizes[n] > 0 ? name : []))
      .sort();
  });
