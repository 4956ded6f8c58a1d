"""Draws the pictures that stand for a cover photo and for profile photos."""

from dataclasses import dataclass
from random import Random

from PIL import Image, ImageDraw


@dataclass(frozen=True)
class Portrait:
    background_color: str
    skin_color: str
    hair_color: str
    shirt_color: str
    has_long_hair: bool


def draw_portrait(portrait: Portrait) -> Image.Image:
    picture = Image.new("RGB", (600, 600), portrait.background_color)
    draw = ImageDraw.Draw(picture)
    if portrait.has_long_hair:
        draw.rounded_rectangle((140, 85, 460, 520), radius=160, fill=portrait.hair_color)
    draw.ellipse((70, 450, 530, 800), fill=portrait.shirt_color)
    draw.rounded_rectangle((252, 360, 348, 505), radius=48, fill=portrait.skin_color)
    draw.ellipse((178, 120, 422, 425), fill=portrait.skin_color)
    draw.chord((165, 92, 435, 370), 170, 320, fill=portrait.hair_color)
    draw.chord((165, 92, 435, 370), 255, 15, fill=portrait.hair_color)
    for center_x in (252, 348):
        draw.circle((center_x, 275), 12, fill="#2A1F24")
    draw.arc((255, 295, 345, 365), 25, 155, fill="#6E2A2A", width=10)
    return picture.reduce(2)


def draw_brick_facade() -> Image.Image:
    random = Random(1)
    picture = Image.new("RGB", (1200, 600), "#C9B3A0")
    draw = ImageDraw.Draw(picture)
    for top in range(0, 600, 20):
        for left in range(-(top % 40), 1200, 56):
            shade = random.randint(-18, 18)
            draw.rectangle(
                (left, top, left + 52, top + 16), fill=(168 + shade, 82 + shade, 60 + shade)
            )
    for left in range(80, 1200, 290):
        draw.rectangle((left - 16, 130, left + 186, 160), fill="#E4DACB")
        draw.rectangle((left, 160, left + 170, 420), fill="#41586E", outline="#F6F2EA", width=12)
        draw.line((left, 280, left + 170, 280), fill="#F6F2EA", width=10)
        for color in ["#3F7A45", "#5C9A52"] * 30 + ["#F0647A", "#FFD36B"] * 9:
            center = (left + random.uniform(0, 170), random.uniform(378, 420))
            draw.circle(center, random.uniform(6, 13), fill=color)
        draw.rectangle((left - 12, 416, left + 182, 456), fill="#34383D")
    return picture
