/** Every limit on what the learner puts in. Text is counted in characters. */
export const LIMITS = {
  subject: 40,
  learningContent: 60,
  reason: 40,
  tag: 30,
  /** Reasons, or tags, on one item. */
  namesPerItem: 50,
  /** Question text, answer text and note, each. */
  text: 20_000,
  search: 200,
  paperTitle: 80,
  /** Questions in one exam paper, and in one PDF from Export PDF. */
  paperItems: 200,
  pdfItems: 2000,
  imageMegapixels: 250,
  imageMegabytes: 100,
  /** The long edge of a stored image, in pixels. */
  imageEdge: 2400,
  /** An archive, unpacked. */
  archiveGigabytes: 100,
  archiveEntries: 500_000,
  manifestMegabytes: 300,
  /** An image this many times as long as it is wide keeps its pixels, up to `longImageEdge`. */
  longShape: 2.5,
  longImageEdge: 24_000,
};
