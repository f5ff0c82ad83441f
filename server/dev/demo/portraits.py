"""Draws the clock photos of the demo people."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

CANVAS_SIZE = (600, 800)
BACKGROUND_COLORS = ("#9DB7D5", "#A9C4B5", "#C9B9A3", "#B3AECB", "#8FA3B0")
SKIN_COLORS = ("#F1C9A5", "#E0AC84", "#C68B5E", "#9A6240", "#6F4429")
HAIR_COLORS = ("#1F1A17", "#3B2A20", "#6A4527", "#A5753B", "#77777A")
CLOTHING_COLORS = ("#F28C28", "#CFE03A", "#1F4E8C", "#2B7A78", "#30343F")
FEATURE_COLOR = "#2A1D17"


def draw_portrait(*, name: str, variant: str) -> bytes:
    """Return a JPEG. `name` decides the face, and `variant` the background and framing."""
    face_random = Random(name)
    pose_random = Random(f"{name} {variant}")
    skin_color = face_random.choice(SKIN_COLORS)
    hair_color = face_random.choice(HAIR_COLORS)
    hair_bottom = face_random.choice((380, 400, 560))

    image = Image.new("RGB", CANVAS_SIZE, pose_random.choice(BACKGROUND_COLORS))
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((160, 150, 440, hair_bottom), radius=115, fill=hair_color)
    canvas.ellipse((30, 560, 570, 1100), fill=face_random.choice(CLOTHING_COLORS))
    for stripe_left in (180, 390):
        canvas.rectangle((stripe_left, 600, stripe_left + 30, 800), fill="#E8EAED")
    canvas.rounded_rectangle((255, 460, 345, 620), radius=45, fill=skin_color)
    canvas.ellipse((180, 200, 420, 520), fill=skin_color)
    canvas.chord((172, 170, 428, 400), start=185, end=355, fill=hair_color)
    for eye_left in (243, 335):
        canvas.ellipse((eye_left, 340, eye_left + 22, 366), fill=FEATURE_COLOR)
    canvas.arc((255, 395, 345, 455), start=25, end=155, fill=FEATURE_COLOR, width=7)

    left = pose_random.randint(0, 60)
    output = BytesIO()
    image.crop((left, 60, left + 540, 780)).reduce(2).save(output, "JPEG", quality=85)
    return output.getvalue()
