"""Sets lines of print: prose, options, formulas and the blanks between them."""

import string
from dataclasses import replace
from itertools import cycle
from pathlib import Path

import numpy as np

from trainer.common.arrays import arc
from trainer.common.chance import Chance
from trainer.material import fonts, words
from trainer.printing.sheet import Box, Plate, Sheet

SIGNS = "+-=×÷<>+−=×÷+−=≤≥≠≈±·:/∠△⊥∥°′π%∈∪∞→∵∴√∫∑αβθλΔ[]{}|"
BULLETS = "①②③④⑤⑥●○■□▲△★☆◆◇※→←↑√×"
TONES = (
    ((-0.14, -0.7), (0.14, -0.7)),
    ((-0.08, -0.64), (0.1, -0.8)),
    ((-0.13, -0.8), (0, -0.65), (0.13, -0.8)),
    ((-0.1, -0.8), (0.08, -0.64)),
)


class Typesetter:
    """Keeps one page's fonts, and a cursor on the baseline."""

    def __init__(self, sheet: Sheet, chance: Chance) -> None:
        self.sheet = sheet
        self.chance = chance
        self.language = chance.among({"chinese": 5.0, "english": 3.5, "other": 2.5})
        self.blanks = chance.choice((1.5, 3, 6))  # Against 10 for words.
        self.chinese_pinyin = chance.maybe(0.4)
        self.script = chance.choice(fonts.SCRIPTS)
        # The share of words in that script.
        shares = (0.6, 1) if self.language == "other" else (0.02, 0.02, 0.02, 0.25)
        self.foreign = chance.choice(shares)
        self.x = self.y = 0.0
        self.size = sheet.em
        self.plate = Plate.BLACK
        self.knockout = False
        self.restyle()

    def restyle(self) -> None:
        chance = self.chance
        self.latin = fonts.choose(chance, fonts.LATIN)
        self.italic = fonts.choose(chance, fonts.ITALIC)
        self.chinese = fonts.choose(chance, fonts.CHINESE)
        self.other = chance.choice(fonts.matching(self.script[0]))
        self.slant = 0.2 if chance.maybe(0.04) else 0
        self.stretch = chance.uniform(0.8, 1.15) if chance.maybe(0.3) else 1
        self.tracking = chance.uniform(0.05, 0.5) if chance.maybe(0.1) else 0

    def put(self, text: str, font: Path | None = None, scale: float = 1, rise: float = 0) -> None:
        size, start = self.size * scale, self.x
        y = self.y - rise * self.size
        for piece in text if self.tracking else [text]:
            run = fonts.render(piece, font or self.latin, size, self.slant, self.stretch)
            self.sheet.stamp(run.image, self.x - run.left, y - run.top, self.plate, self.knockout)
            self.x += run.advance + self.tracking * size
        self.sheet.words.append(Box(start, y - 0.8 * size, self.x - start, 0.9 * size))

    def since(self, left: float) -> Box:
        """What has been set on this line from `left` to the cursor."""
        return Box(left, self.y - 0.8 * self.size, self.x - left, 0.9 * self.size)

    def skip(self, low: float, high: float) -> None:
        self.x += self.size * self.chance.uniform(low, high)

    def rule(self, left: float, right: float, rise: float, dash: float = 0) -> None:
        y = self.y - rise * self.size
        self.sheet.line([(left, y), (right, y)], self.plate, dash=dash)

    def word(self) -> None:
        chance = self.chance
        is_foreign = chance.maybe(self.foreign)
        if self.language == "chinese" and not is_foreign and chance.maybe(0.93):
            self.put(words.hanzi(chance, chance.randint(1, 4)), self.chinese)
            if chance.maybe(0.03):
                self.syllable()
            if chance.maybe(0.25):
                self.put(chance.choice("，，，。。、？：；！“”《》…—"), self.chinese)
            return
        if is_foreign:
            letters = fonts.letters(self.other, *self.script[1:])
            if "ア" in letters:  # The long vowel is by far the commonest sign in katakana.
                letters = letters + ["ー"] * 10
            self.put("".join(chance.choices(letters, k=chance.randint(1, 7))), self.other)
        else:
            font = fonts.choose(chance, fonts.LATIN) if chance.maybe(0.05) else None
            self.put(words.accented(chance) if chance.maybe(0.08) else words.word(chance), font)
        if chance.maybe(0.2):
            self.put(chance.choice([*',,..?:;!-"', "'s", "é", "ü", "/", "&"]))
        self.skip(0.25, 0.35)

    def term(self) -> None:
        chance = self.chance
        kind = chance.among({"number": 6, "long": 1, "variable": 4, "fraction": 1.3, "root": 0.5})
        start = self.x
        if kind == "number":
            self.put(chance.among({"": 12.0, "−": 1, "-": 1}) + words.number(chance))
        elif kind == "long":
            self.put(words.long_number(chance))
            self.sheet.numbers.append(self.since(start))
        elif kind == "variable":
            self.put(words.variable(chance), self.italic)
            if chance.maybe(0.1):
                self.accent(start)
        elif kind == "fraction":
            scale, ends = chance.uniform(0.7, 1), []
            for rise in (0.5, 0.15 - 0.75 * scale):
                self.x = start + 0.15 * self.size
                if chance.maybe(0.3):
                    self.put(words.variable(chance), self.italic, scale, rise)
                else:
                    self.put(words.number(chance)[:2], None, scale, rise)
                ends.append(self.x)
            self.x = max(ends) + 0.15 * self.size
            self.rule(start, self.x, 0.3)
        else:
            self.skip(0.65, 0.7)
            self.put(words.number(chance))
            hook = ((0, 0.3), (0.12, 0.4), (0.3, -0.1), (0.6, 0.9))
            path = [(start + dx * self.size, self.y - dy * self.size) for dx, dy in hook]
            self.sheet.line([*path, (self.x, path[-1][1])], self.plate)
        if chance.maybe(0.15):
            self.put(chance.choice("2231n0"), None, 0.65, chance.choice((0.4, 0.4, -0.2)))

    def formula(self) -> None:
        gap = self.chance.uniform(0, 0.3)
        bracketed = self.chance.maybe(0.25)
        if bracketed:
            self.put("(")
        for _ in range(self.chance.randint(1, 3)):
            self.term()
            self.skip(gap, gap)
            self.put(self.chance.choice(SIGNS[: 15 if self.chance.maybe(0.7) else None]))
            self.skip(gap, gap)
        if not bracketed and self.chance.maybe(0.4):
            self.blank()
        else:
            self.term()
        if bracketed:
            self.put(")")
        self.skip(0.2, 1.5)

    def icon(self) -> None:
        font = fonts.choose(self.chance, fonts.ICONS)
        self.put(self.chance.choice(fonts.letters(font, "\u2600", "\U0001faff")), font)
        self.skip(0.1, 0.5)

    def dingbat(self) -> None:
        """An arrow, a mathematical sign, a shape or a printed tick."""
        pattern, first, last = self.chance.choice(fonts.SYMBOLS)
        font = self.chance.choice(fonts.matching(pattern))
        self.put(self.chance.choice(fonts.letters(font, first, last)), font)
        self.skip(0.1, 0.4)

    def emphasis(self, left: float) -> None:
        """Puts dots or an even wave under what was just set."""
        size, y = self.size, self.y + self.size * 0.3
        if self.chance.maybe(0.6):
            for x in np.arange(left + size / 2, self.x, size):
                self.sheet.fill(arc(float(x), y, size * 0.07, size * 0.07), self.plate)
        else:
            xs = np.arange(left, self.x + 2)
            wave = np.sin(xs / size * self.chance.uniform(12, 22)) * size * 0.06
            self.sheet.line(np.stack([xs, y + wave], 1), self.plate)

    def operator(self) -> None:
        """A tall sign or bracket from displayed mathematics."""
        font = fonts.choose(self.chance, {"maths/*Size*": 1})
        signs = sorted(set("(){}[]{√∫∑∏") & fonts.characters(font))
        self.put(self.chance.choice(signs), font)
        if self.chance.maybe(0.5):
            self.put(self.chance.choice("012nπ"), None, 0.65, self.chance.choice((1, -0.8)))
        self.formula()

    def symbols(self) -> None:
        self.put(
            "".join(
                self.chance.choices(string.punctuation + "%%//$€£", k=self.chance.randint(1, 2))
            )
        )
        self.skip(0, 0.4)

    def accent(self, left: float) -> None:
        """Puts a bar or an arc over what was just set."""
        rise = self.size * self.chance.choice((0, 0.25))
        span = (self.x - left) * 0.45
        self.sheet.line(
            arc(self.x - span, self.y - self.size * 0.88, span, rise, 3.5, 5.9), self.plate
        )

    def label(self) -> None:
        chance = self.chance
        digit, letter = chance.randint(1, 40), chance.choice("ABCDabcd")
        forms = [f"{digit}.", f"({digit % 9})", f"{letter}.", f"({letter})", f"{letter})", letter]
        self.put(chance.choice([*forms, f"[{digit % 9}]", chance.choice(BULLETS)]))
        self.skip(0.1, 0.8)

    def entry(self) -> None:
        """What a cell or a box may hold that is as short as an answer."""
        chance = self.chance
        number = chance.choice(("", "", "", "−", "-")) + words.number(chance)[:2]
        kind = chance.among({"number": 5, "sign": 2.5, "unknown": 3, "greek": 0.7})
        if kind == "greek":
            font = fonts.choose(chance, {"maths/KaTeX_Math-Italic*": 1, "s*/*-greek-400-*": 1})
            self.put(chance.choice("αβγθλμπφω"), font)
        elif kind == "unknown":
            self.put(chance.choice("????xxxyabn"), chance.choice((None, None, self.italic)))
        else:
            self.put(chance.choice("ABCDTF<>=+×√/○△") if kind == "sign" else number)

    def answer(self, box: Box, printed: float = 0.2) -> None:
        """Leaves a place for handwriting, or prints in it, so that the place proves nothing."""
        if not self.chance.maybe(printed):
            self.sheet.blanks.append(box)
            return
        cursor = self.x, self.y
        self.x = max(box.x + 0.1 * self.size, box.centre[0] - 0.6 * self.size)
        self.y = box.centre[1] + 0.35 * self.size
        if box.width > 2.5 * self.size:
            self.x = box.x + 0.3 * self.size
            size, self.size = self.size, self.size * self.chance.choice((1, 1, 0.8, 0.6))
            self.chance.choice((self.word, self.word, self.term, self.entry))()
            self.size = size
        elif self.language == "chinese" and self.chance.maybe(0.4):
            self.put(words.hanzi(self.chance, 1), self.chinese)
        else:
            self.entry()
        self.x, self.y = cursor

    def blank(self, kind: str | None = None, widest: float = 14) -> None:
        chance, size = self.chance, self.size
        kind = kind or chance.among({"rule": 4.0, "brackets": 4, "box": 1, "ring": 0.8, "bare": 1})
        widest = min(widest, {"rule": 14, "brackets": 4, "bare": 5}.get(kind, 1.7))
        width = size * chance.log_uniform(2 if kind == "rule" else 1.2, widest)
        wide = self.language == "chinese" and chance.maybe(0.6)
        if kind == "brackets":
            self.put(*(("（", self.chinese) if wide else ("(", None)))
        box = Box(self.x, self.y - 1.05 * size, width, 1.25 * size)
        self.x += width
        if kind == "rule":
            dash = size * chance.uniform(0.05, 0.25) if chance.maybe(0.2) else 0
            self.rule(box.x, box.right, -0.17, dash)
        elif kind == "brackets":
            self.put(*(("）", self.chinese) if wide else (")", None)))
        elif kind == "box":
            self.sheet.line(box.outline, self.plate)
        elif kind == "ring":
            ring = arc(*box.centre, width / 2, min(width / 2, 0.7 * size))
            self.sheet.line(ring, self.plate, chance.log_uniform(0.8, 1.8))
        self.answer(box)
        if chance.maybe(0.3):
            self.put(chance.choice(".,"))
        self.skip(0.1, 0.4)

    def prose(self, right: float) -> None:
        chance = self.chance
        parts = {self.word: 10.0, self.term: 1.5, self.formula: 0.6, self.blank: self.blanks}
        parts |= {self.icon: 0.2, self.operator: 0.2, self.symbols: 0.6, self.dingbat: 0.5}
        if chance.maybe(0.4):
            self.label()
        while self.x < right:
            start = self.x
            chance.among(parts)()
            if chance.maybe(0.025):
                self.rule(start, self.x, -0.2)
            elif chance.maybe(0.02):
                self.emphasis(start)

    def options(self, right: float) -> None:
        chance = self.chance
        part = chance.choice((self.word, self.word, self.term, self.term, self.formula))
        form = chance.choice(("{}.", "{}.", "{}", "({})", "{})", "□", "○", "", None))
        for letter in cycle(chance.choice(("ABCD", "ABCD", "abcd", "1234"))):
            start = self.x
            if start >= right:
                break
            if form is None:
                self.label()
            elif form:
                self.put(form.format(letter))
                self.skip(0.2, 0.5)
            label = self.since(start)
            part()
            self.sheet.options.append(label if form and chance.maybe(0.55) else self.since(start))
            self.skip(1, 4)

    def lone(self, right: float) -> None:
        """A page number, a mark in the margin or a stray term, with nothing to vouch for it."""
        start = self.x
        self.x = self.chance.uniform(start, max(start, right - 2 * self.size))
        if self.x > start + 3 * self.size:
            self.sheet.blanks.append(replace(self.since(start), width=self.x - start - self.size))
        self.chance.choice((self.label, self.term, self.entry, self.word, self.symbols))()

    def sums(self, right: float) -> None:
        while self.x < right:
            self.formula()
            self.skip(0.5, 3)

    def code(self, right: float) -> None:
        """Letters and punctuation with no spaces between them, as in programs and chemistry."""
        chance = self.chance
        font = fonts.choose(chance, fonts.TYPEWRITERS) if chance.maybe(0.6) else None
        while self.x < right:
            for _ in range(chance.randint(1, 4)):
                text = "".join(chance.choices(string.ascii_letters, k=chance.randint(1, 4)))
                text = chance.choice((text, text.lower(), words.word(chance)))
                self.put(text + chance.choice(string.punctuation + "(())--;"), font)
            self.skip(0.5, 1.5)

    def syllable(self, scale: float = 1) -> None:
        """Pinyin. Few fonts have every tone, so in a Latin font the mark is drawn."""
        chance = self.chance
        onset, vowel, coda = words.syllable(chance)
        if self.chinese_pinyin:
            font = fonts.choose(chance, fonts.PINYIN)
            self.put(onset + chance.choice(words.TONED[vowel]) + coda, font, scale)
            return
        self.put(onset, None, scale)
        start = self.x
        self.put(vowel.replace("i", "ı"), None, scale)
        tone = np.array(chance.choice(TONES)) * self.size * scale
        self.sheet.line(tone + ((start + self.x) / 2, self.y), self.plate)
        self.put(coda, None, scale)

    def pinyin(self, right: float) -> None:
        while self.x < right:
            self.syllable()
            self.skip(0.4, 1.5)
