"""Draws the pictures that stand for members' photos."""

from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

SIZE = (1200, 900)


def draw_wall(top_color: str, bottom_color: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize(SIZE), top_color, bottom_color)


def add_mold(picture: Image.Image, center_x: int, center_y: int, spread: int) -> None:
    random = Random(spread)
    spots = Image.new("L", SIZE)
    draw = ImageDraw.Draw(spots)
    for _ in range(12 * spread):
        center = (random.gauss(center_x, spread), random.gauss(center_y, 0.6 * spread))
        draw.circle(center, random.uniform(1, spread / 18), fill=random.randint(90, 235))
    picture.paste("#8C8A55", mask=spots.filter(ImageFilter.GaussianBlur(35)))
    picture.paste("#252E22", mask=spots.filter(ImageFilter.GaussianBlur(1.5)))


def draw_moldy_stairwell() -> Image.Image:
    picture = draw_wall("#EFE8D6", "#CDC2A8")
    add_mold(picture, 400, 130, spread=110)
    draw = ImageDraw.Draw(picture)
    for index in range(8):
        left, top = 60 + 150 * index, 840 - 68 * index
        draw.line((left + 70, top, left + 70, top - 250), fill="#33373D", width=10)
        draw.rectangle((left, top, 1200, 900), fill="#7D7B78")
        draw.rectangle((left - 12, top - 14, left + 150, top + 4), fill="#A9A6A0")
    draw.line((0, 649, 1200, 105), fill="#7A4A2B", width=26)
    return picture


def draw_moldy_window() -> Image.Image:
    picture = draw_wall("#E9E6DC", "#CFC9B8")
    add_mold(picture, 480, 580, spread=170)
    draw = ImageDraw.Draw(picture)
    draw.rectangle((480, -30, 1230, 470), fill="#B5D6EA", outline="#FAFAF7", width=30)
    draw.rectangle((560, 190, 760, 440), fill="#93A9BC")
    draw.rectangle((900, 110, 1200, 440), fill="#A5B8C8")
    draw.line((840, 0, 840, 470), fill="#FAFAF7", width=28)
    draw.rectangle((440, 470, 1200, 506), fill="#FFFFFF")
    return picture


def draw_laundry_room() -> Image.Image:
    picture = draw_wall("#DDEFEA", "#A9CFC6")
    draw = ImageDraw.Draw(picture)
    draw.rectangle((0, 640, 1200, 900), fill="#C9B79C")
    for left, load_color in [(90, "#E8876B"), (440, "#35516B"), (790, "#F2C160")]:
        draw.rounded_rectangle((left, 260, left + 320, 660), radius=22, fill="#FBFBFD")
        draw.line((left, 340, left + 320, 340), fill="#D5D8E0", width=5)
        draw.rounded_rectangle((left + 28, 286, left + 130, 316), radius=8, fill="#D5D8E0")
        draw.circle((left + 268, 301), 19, fill="#8A93A6")
        draw.circle((left + 160, 495), 116, fill="#35516B", outline="#B9C0CE", width=20)
        draw.chord((left + 72, 407, left + 248, 583), -10, 170, fill=load_color)
    return picture
