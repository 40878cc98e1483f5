/** Makes test images and reads pixels, with CanvasKit, for Jest and for the browser tests. */

import { crc32 } from 'node:zlib';

// Jest's sandbox is slow to look up a global, and these run for every pixel.
const { abs, floor } = Math;

const RGB = {
  white: [255, 255, 255],
  black: [0, 0, 0],
  red: [255, 0, 0],
  green: [0, 200, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
};

/** The test worksheet has a green question and a pure red answer, a colour the app never uses. */
export const QUESTION = { x: 0.2, y: 0.25, w: 0.6, h: 0.1 };
export const ANSWER = { x: 0.3, y: 0.5, w: 0.4, h: 0.1 };
export const OVER_ANSWER = { x: 0.28, y: 0.48, w: 0.44, h: 0.14 };
export const AROUND_BOTH = { x: 0.15, y: 0.2, w: 0.7, h: 0.5 };

const kit = () => global.CanvasKit;

function render(width, height, format, draw) {
  const surface = kit().MakeSurface(width, height);
  draw(surface.getCanvas());
  const snapshot = surface.makeImageSnapshot();
  const bytes = Buffer.from(snapshot.encodeToBytes(kit().ImageFormat[format], 95));
  snapshot.delete();
  surface.delete();
  return bytes;
}

/** Coloured rectangles, given in fractions, on a background or on nothing. */
export function picture({ width, height, background, patches = [], format = 'JPEG' }) {
  return render(width, height, format, (canvas) => {
    const paint = new (kit().Paint)();
    canvas.clear(background ? kit().Color(...(RGB[background] ?? background)) : kit().TRANSPARENT);
    for (const [colour, { x, y, w, h }] of patches) {
      paint.setColor(kit().Color(...RGB[colour]));
      canvas.drawRect(kit().XYWHRect(x * width, y * height, w * width, h * height), paint);
    }
    paint.delete();
  });
}

export function worksheet({ width = 600, height = 800, answer = ANSWER } = {}) {
  const patches = [
    ['green', QUESTION],
    ['red', answer],
  ];
  return picture({ width, height, background: 'white', patches });
}

/** Where `photoOfPage` has each thing, in fractions of its page. */
export const ON_PAGE = {
  print: { x: 0.1, y: 0.1, w: 0.8, h: 0.3 },
  pencil: { x: 0.1, y: 0.45, w: 0.8, h: 0.1 },
  redInk: { x: 0.1, y: 0.58, w: 0.35, h: 0.06 },
  blueInk: { x: 0.55, y: 0.58, w: 0.35, h: 0.06 },
  shading: { x: 0.1, y: 0.7, w: 0.3, h: 0.2 },
  solid: { x: 0.5, y: 0.7, w: 0.2, h: 0.2 },
};

/**
 * A written page on tinted, unevenly lit paper, with the shadow of a hand and a camera's grain.
 * `matrix`, 3 × 3 in fractions, lays it on a desk, and `degrees` tilts it.
 */
export function photoOfPage({ width = 900, height = 1200, matrix, degrees = 0 } = {}) {
  const { BlendMode, BlurStyle, Color, MaskFilter, Paint, Shader, XYWHRect } = kit();
  return render(width, height, 'JPEG', (canvas) => {
    const paint = new Paint();
    paint.setAntiAlias(true);
    function fill({ x, y, w, h }, ...rgb) {
      paint.setColor(Color(...rgb));
      canvas.drawRect(XYWHRect(x, y, w, h), paint);
    }
    function write(area, ...rgb) {
      for (let y = area.y; y < area.y + area.h - 0.02; y += 0.035) {
        for (let x = area.x; x < area.x + area.w - 0.01; x += 0.0173) {
          fill({ x, y, w: 0.005, h: 0.016 }, ...rgb);
        }
      }
    }

    canvas.clear(matrix ? Color(90, 60, 40) : Color(255, 255, 255));
    canvas.save();
    canvas.rotate(degrees, width / 2, height / 2);
    canvas.scale(width, height);
    canvas.concat(matrix ?? [1, 0, 0, 0, 1, 0, 0, 0, 1]);
    fill({ x: 0, y: 0, w: 1, h: 1 }, 255, 255, 255);
    write(ON_PAGE.print, 30, 30, 30);
    write(ON_PAGE.pencil, 185, 185, 185);
    write(ON_PAGE.redInk, 220, 30, 30);
    write(ON_PAGE.blueInk, 30, 50, 200);
    fill(ON_PAGE.shading, 205, 205, 205);
    fill(ON_PAGE.solid, 25, 25, 25);
    canvas.restore();

    paint.setBlendMode(BlendMode.Multiply);
    paint.setColor(Color(165, 165, 172));
    paint.setMaskFilter(MaskFilter.MakeBlur(BlurStyle.Normal, width / 45, false));
    canvas.drawOval(XYWHRect(0.6 * width, 0.15 * height, 0.7 * width, 0.3 * height), paint);
    paint.setMaskFilter(null);
    paint.setAntiAlias(false);
    for (let y = 0; y < height; y++) {
      const light = [225, 215, 190].map((level) => level * (1 - (0.27 * y) / height));
      fill({ x: 0, y, w: width, h: 1 }, ...light);
    }
    paint.setBlendMode(BlendMode.SrcOver);
    paint.setAlphaf(0.05);
    paint.setShader(Shader.MakeFractalNoise(0.7, 0.7, 1, 1, 0, 0));
    canvas.drawPaint(paint);
    paint.delete();
  });
}

export const plain = (colour) => picture({ width: 120, height: 80, background: colour });

export const transparentPng = () =>
  picture({ width: 200, height: 100, patches: [['green', QUESTION]], format: 'PNG' });

/** The corner colours of an upright photo: top left, top right, bottom left, bottom right. */
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

/** Which of those a camera stores in each corner, by EXIF orientation. */
const STORED = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** A JPEG that is 300 × 200 with `UPRIGHT` corners once its EXIF orientation, 1 to 8, is applied. */
export function orientedPhoto(orientation) {
  const patches = [...STORED[orientation - 1]].map((colour, corner) => [
    UPRIGHT[colour],
    { x: (corner % 2) / 2, y: floor(corner / 2) / 2, w: 0.5, h: 0.5 },
  ]);
  const [width, height] = orientation <= 4 ? [300, 200] : [200, 300];
  const jpeg = picture({ width, height, patches });
  const exif = `ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(exif.replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]);
}

/** A tiny PNG whose header claims another size. */
export function pngClaiming(width, height) {
  const png = transparentPng();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** The boxes that make a file a 128 × 128 HEIC, with no picture in them. */
export function heicHeader() {
  const box = (type, ...parts) => {
    const bytes = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...parts]);
    bytes.writeUInt32BE(bytes.length);
    return bytes;
  };
  const size = box('ispe', Buffer.from('000000000000008000000080', 'hex'));
  return Buffer.concat([
    box('ftyp', Buffer.from('heic\0\0\0\0mif1heic')),
    box('meta', Buffer.alloc(4), box('iprp', box('ipco', size))),
  ]);
}

function withImage(bytes, read) {
  const image = bytes && kit().MakeImageFromEncoded(new Uint8Array(bytes));
  const result = read(image);
  image?.delete();
  return result;
}

export const canDecode = (bytes) => withImage(bytes, Boolean);

/** As a JPEG on a background or, without one, as a PNG. */
export const reencode = (bytes, background) =>
  withImage(bytes, (image) =>
    render(image.width(), image.height(), background ? 'JPEG' : 'PNG', (canvas) => {
      canvas.clear(background ? kit().Color(...RGB[background]) : kit().TRANSPARENT);
      canvas.drawImage(image, 0, 0);
    }),
  );

/** A picture several times over, one under another. */
export const stacked = (bytes, times) =>
  withImage(bytes, (image) =>
    render(image.width(), times * image.height(), 'JPEG', (canvas) => {
      for (let n = 0; n < times; n++) {
        canvas.drawImage(image, 0, n * image.height());
      }
    }),
  );

/** The top left of an image, as a JPEG. */
export const cutTo = (bytes, { width, height }) =>
  withImage(bytes, (image) =>
    render(width, height, 'JPEG', (canvas) => canvas.drawImage(image, 0, 0)),
  );

/** The JPEG that so many clockwise quarter turns would make into this image. */
export const turnedBack = (bytes, turns) =>
  withImage(bytes, (image) => {
    const size = [image.width(), image.height()];
    const [width, height] = turns % 2 === 0 ? size : size.reverse();
    return render(width, height, 'JPEG', (canvas) => {
      canvas.translate(width / 2, height / 2);
      canvas.rotate(-90 * turns, 0, 0);
      canvas.drawImage(image, -image.width() / 2, -image.height() / 2);
    });
  });

export function pixelsOf(bytes) {
  const { width, height, data } = withImage(bytes, (image) => {
    const size = { width: image.width(), height: image.height() };
    const format = {
      colorType: kit().ColorType.RGBA_8888,
      alphaType: kit().AlphaType.Unpremul,
      colorSpace: kit().ColorSpace.SRGB,
    };
    return { ...size, data: image.readPixels(0, 0, { ...size, ...format }) };
  });

  const isAt = (index, [r, g, b]) =>
    abs(data[index * 4] - r) < 45 &&
    abs(data[index * 4 + 1] - g) < 25 &&
    abs(data[index * 4 + 2] - b) < 25;

  /** The name of the colour at a point given in fractions. */
  const at = (x, y) =>
    Object.keys(RGB).find((name) => isAt(floor(y * height) * width + floor(x * width), RGB[name]));

  /** The centre of each pixel of a colour, in fractions. */
  function where(colour) {
    const points = [];
    for (let index = 0; index < width * height; index++) {
      if (isAt(index, RGB[colour])) {
        points.push({
          x: ((index % width) + 0.5) / width,
          y: (floor(index / width) + 0.5) / height,
        });
      }
    }
    return points;
  }

  /** How many pixels are within a few levels of a colour. */
  function countNear(rgb) {
    let count = 0;
    for (let index = 0; index < data.length; index += 4) {
      count += rgb.every((level, channel) => abs(data[index + channel] - level) < 12);
    }
    return count;
  }

  return {
    width,
    height,
    countNear,
    at,
    rgbAt: (x, y) => [...data.subarray(4 * (y * width + x), 4 * (y * width + x) + 3)],
    where,
    count: (colour) => where(colour).length,
    corners: () => [at(0.25, 0.25), at(0.75, 0.25), at(0.25, 0.75), at(0.75, 0.75)],
  };
}

export const contains = (rect, { x, y }) =>
  x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h;
