import { blobHandle } from '../storage/blobHandle.web';

/** @type {typeof import('./clipboard').readClipboard} */
export async function readClipboard() {
  let item;
  try {
    [item] = await navigator.clipboard.read();
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    return isDenied ? { type: 'denied', permission: 'clipboard' } : { type: 'empty' };
  }

  const imageType = item?.types.find((type) => type.startsWith('image/'));
  if (imageType) {
    return { type: 'image', image: blobHandle(await item.getType(imageType)) };
  }
  const text = item?.types.includes('text/plain')
    ? await (await item.getType('text/plain')).text()
    : '';
  return text.trim() ? { type: 'text', text } : { type: 'empty' };
}
