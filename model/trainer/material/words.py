"""Text for the pages. It need not make sense, and print and handwriting share it."""

import string

from trainer.common.chance import Chance

LATIN = string.ascii_letters + string.digits + "+-=×÷<>().,:/?'%"
# The 3,755 characters of GB 2312's first level.
HANZI = "".join(
    bytes([row, cell]).decode("gb2312", "ignore")
    for row in range(0xB0, 0xD8)
    for cell in range(0xA1, 0xFA if row == 0xD7 else 0xFF)
)
COMMON_HANZI = (
    "的一是了不在有人这中大为上个我以要他时来用们生到作地于出就分对成会可也能下过子说面而方后多"
    "定行学法所得十三之等如水二小理两点本开因只从想实日么些其天四那平形相全表间样各重新线内数正"
    "心你明看原又比或但第向道此变条没结解问意月公无很最代已并直题五果象角位入文总次式长求图少答"
    "米千克元厘百万六七八九每共还剩几算计列选择填空写读字词句买本页把和倍积高宽圆边周余除乘加减"
)
ENGLISH = """
    the of and to a in is you that it he was for on are as with his they I at be this have from
    or one had by but not what all were we when your can said there use each which she do how if
    will up other about out many then so some would make like time look two more write go see
    number way people my than first water find long down day did get come may part only little
    work know place year live very after thing just good sentence think say help through line
    right too old any same tell boy follow want show also around small large must big even why
    answer question choose complete calculate value equal area angle length figure total solve
    explain graph speed energy quickly jump zero school friend yesterday happy cm kg ml
""".split()
GROUPS = ("O", "OH", "H", "N", "Cl", "Br", "CH₃")
TONED = {"a": "āáǎà", "e": "ēéěè", "i": "īíǐì", "o": "ōóǒò", "u": "ūúǔù"}
ONSETS = "b p m f d t n l g k h j q x zh ch sh r z c s y w ji xi qi gu hu li".split()


def number(chance: Chance) -> str:
    whole = str(int(chance.log_uniform(1, 3000)) - 1 if chance.maybe(0.6) else chance.randrange(10))
    return f"{whole}.{chance.randrange(100)}" if chance.maybe(0.12) else whole


def long_number(chance: Chance) -> str:
    digits = chance.choices("0000123456789", k=chance.randint(4, 8))
    return chance.choice("123456789") + "".join(digits)


def word(chance: Chance) -> str:
    text = chance.choice(ENGLISH)
    if chance.maybe(0.25):
        text = "".join(chance.choices(string.ascii_lowercase, k=chance.randint(1, 8)))
    return chance.among({text: 20, text.title(): 4}) if chance.maybe(0.96) else text.upper()


def accented(chance: Chance) -> str:
    text = word(chance)
    place = chance.randrange(len(text))
    return text[:place] + chance.choice("àáâãäåçèéêëíîñóôöøúüßœ¿«»") + text[place + 1 :]


def syllable(chance: Chance) -> tuple[str, str, str]:
    """Pinyin, in three parts: the tone goes on the second."""
    coda = chance.choice(("", "", "n", "ng", "o", "i", "u"))
    return chance.choice(ONSETS), chance.choice(list(TONED)), coda


def hanzi(chance: Chance, count: int) -> str:
    pools = chance.choices((COMMON_HANZI, HANZI), (3, 2), k=count)
    return "".join(chance.choice(pool) for pool in pools)


def variable(chance: Chance) -> str:
    if chance.maybe(0.6):
        return chance.choice("xxxyyabcnmktfvrsh")
    return "".join(chance.sample("ABCDEFOPMN", chance.randint(1, 3)))


def working(chance: Chance, gap: str) -> str:
    """A sum or an equation, such as 14×5=70."""
    text = chance.choice([*[""] * 6, "=", "=", "-", "∠", "△", "∵", "∴", "≈", "→", "(1)", "(2)"])
    for sign in [*chance.choices("+-×÷+-×/<>:", k=chance.randint(0, 2)), "=", ""]:
        term = number(chance) if chance.maybe(0.75) else variable(chance)
        if chance.maybe(0.12):
            term = number(chance)[:2] + chance.choice("xxxyabn")
        text += (f"({term})" if chance.maybe(0.08) else term) + gap + sign + gap
    return text
