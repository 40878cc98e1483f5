/**
 * Opens the browser's file chooser.
 * @param {Record<string, string>} [attributes] Of the file input.
 * @returns {Promise<File | null>} Null when cancelled.
 */
export function chooseFile(attributes = {}) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) {
    input.setAttribute(name, value);
  }

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    // Safari fires no event for an input outside the document.
    document.body.append(input);
    input.click();
  });
}
