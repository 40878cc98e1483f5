/**
 * Draws a marked worksheet as a phone would photograph it, for screenshots and the benchmark. Paper
 * grain makes it as hard to compress as a real photo.
 */
export async function drawWorksheet(page, { title, lines, width = 1500, height = 2000 }) {
  const dataUrl = await page.evaluate(
    (sheet) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: sheet.width,
        height: sheet.height,
      });
      const pen = canvas.getContext('2d');
      const paper = pen.createImageData(sheet.width, sheet.height);
      let seed = 1;
      for (let at = 0; at < paper.data.length; at += 4) {
        seed = (seed * 16807) % 2147483647;
        const shade = 246 - (at / paper.data.length) * 14 - (seed % 11);
        paper.data[at] = shade + 3;
        paper.data[at + 1] = shade + 1;
        paper.data[at + 2] = shade - 5;
        paper.data[at + 3] = 255;
      }
      pen.putImageData(paper, 0, 0);

      pen.scale(sheet.width / 1000, sheet.width / 1000);
      pen.fillStyle = '#222';
      pen.font = 'bold 46px serif';
      pen.fillText(sheet.title, 80, 120);
      sheet.lines.forEach(([question, wrong, right], index) => {
        const y = 260 + index * 260;
        pen.fillStyle = '#222';
        pen.font = '42px serif';
        pen.fillText(`${index + 1}.  ${question}`, 80, y);
        pen.fillRect(140, y + 115, 740, 2);
        pen.font = 'italic 50px cursive';
        pen.fillStyle = '#24409a';
        pen.fillText(wrong, 160, y + 98);
        pen.fillStyle = '#d2231c';
        pen.fillText(right ?? '✓', 520, y + 98);
        if (right) {
          pen.fillRect(150, y + 80, pen.measureText(wrong).width + 20, 4);
        }
      });
      return canvas.toDataURL('image/jpeg', 0.9);
    },
    { title, lines, width, height },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export const ALGEBRA = {
  title: 'Quadratic equations',
  lines: [
    ['Expand (x + 4)(x − 2).', 'x² + 2x − 8'],
    ['Solve x² − 5x + 6 = 0.', 'x = −2, −3', 'x = 2 or x = 3'],
    ['Factorise x² − 49.', '(x − 7)²', '(x − 7)(x + 7)'],
    ['Find the vertex of y = x² − 4x.', '(2, −4)'],
  ],
};

export const FORCES = {
  title: 'Forces and motion',
  lines: [
    ['State the unit of force.', 'newton'],
    ['12 N acts on 4 kg. Find the acceleration.', '48 m/s²', '3 m/s²'],
    ['What is the weight of 2 kg on Earth?', '19.6 N'],
  ],
};
