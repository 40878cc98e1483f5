import { pixelsOf } from '../support/pictures';

/** Every frame that Chromium paints during `action`, on a slowed processor. */
export async function framesDuring(page, action) {
  const session = await page.context().newCDPSession(page);
  const frames = new Set();
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.add(data);
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await session.send('Page.startScreencast', { format: 'png', everyNthFrame: 1 });
  await action();
  await session.send('Page.stopScreencast');
  return [...frames].map((data) => pixelsOf(Buffer.from(data, 'base64')));
}
