"""Draws the site photos, signatures and PDF documents of the demo data."""

import math
import random
import textwrap
from collections.abc import Callable, Sequence
from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageFont

from shiftpin.companies.models import User
from shiftpin.media.models import MediaFile
from shiftpin.media.uploads import store_media_file

Scene = Callable[[ImageDraw.ImageDraw], None]


def draw_room(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle((0, 0, 800, 470), fill="#D9D5CC")
    canvas.rectangle((0, 470, 800, 600), fill="#8E8C88")
    canvas.rectangle((560, 150, 740, 360), fill="#BBD9F2", outline="#5B6470", width=8)
    canvas.line((650, 150, 650, 360), fill="#5B6470", width=6)


def draw_framing(canvas: ImageDraw.ImageDraw) -> None:
    draw_room(canvas)
    for x in range(40, 520, 90):
        canvas.rectangle((x, 30, x + 20, 500), fill="#C99A5B", outline="#9A7140")
    for y in (20, 260, 490):
        canvas.rectangle((40, y, 510, y + 20), fill="#D6A969", outline="#9A7140")


def draw_cables(canvas: ImageDraw.ImageDraw) -> None:
    draw_room(canvas)
    canvas.rectangle((0, 40, 800, 110), fill="#A9B0B8")
    for index, color in enumerate(("#C0392B", "#1F5FA8", "#2B2B2B", "#D9A400")):
        x, y = 200 + index * 30, 55 + index * 14
        canvas.line((800, y, x, y, x, 240), fill=color, width=8, joint="curve")
    canvas.rounded_rectangle((150, 230, 350, 430), 8, fill="#EEF0F2", outline="#5B6470", width=5)
    for x in range(175, 325, 26):
        canvas.rectangle((x, 280, x + 16, 330), fill="#39424E")


def draw_pipes(canvas: ImageDraw.ImageDraw) -> None:
    draw_room(canvas)
    for x, y, valve_color in ((160, 430, "#C0392B"), (300, 390, "#1F5FA8")):
        canvas.line((x, 0, x, y, 800, y), fill="#B87333", width=22, joint="curve")
        canvas.circle((x, 220), 34, outline=valve_color, width=12)


def draw_spill(canvas: ImageDraw.ImageDraw) -> None:
    draw_room(canvas)
    canvas.ellipse((330, 495, 700, 580), fill="#A9CBE3")
    canvas.polygon((190, 280, 280, 280, 320, 550, 150, 550), fill="#F2C200")
    canvas.text((235, 410), "!", fill="#2B2B2B", anchor="mm", font_size=150)


def draw_scaffold(canvas: ImageDraw.ImageDraw) -> None:
    canvas.rectangle((0, 0, 800, 540), fill="#BBD9F2")
    canvas.rectangle((0, 540, 800, 600), fill="#8E8C88")
    canvas.rectangle((120, 70, 680, 540), fill="#B5694F")
    for y in range(110, 540, 145):
        for x in range(155, 640, 140):
            canvas.rectangle((x, y, x + 70, y + 80), fill="#39424E")
        canvas.line((90, y + 60, 710, y + 60), fill="#DDE1E6", width=6)
        canvas.rectangle((90, y + 105, 710, y + 119), fill="#D6A969")
    for x in range(100, 720, 150):
        canvas.line((x, 40, x, 560), fill="#DDE1E6", width=8)


def store_image(
    uploader: User, image: Image.Image, *, file_name: str, image_format: str
) -> MediaFile:
    output = BytesIO()
    image.save(output, image_format, dpi=(100, 100))
    return store_media_file(uploader=uploader, file=ContentFile(output.getvalue(), name=file_name))


def create_photo(uploader: User, draw_scene: Scene) -> MediaFile:
    image = Image.new("RGB", (800, 600))
    draw_scene(ImageDraw.Draw(image))
    return store_image(uploader, image, file_name="photo.jpg", image_format="JPEG")


def create_signature(uploader: User, *, signer_name: str) -> MediaFile:
    """Draw one loop for each letter; `signer_name` seeds their heights."""
    generator = random.Random(signer_name)
    points = []
    for index, letter in enumerate(signer_name):
        height = 55 if letter.isupper() else generator.uniform(4, 28)
        for step in range(24):
            angle = math.tau * step / 24
            rise = height * (1 - math.cos(angle))
            x = 40 + 34 * (index + step / 24) + 0.4 * height * math.sin(angle) + 0.3 * rise
            points.append((x, 165 - rise - 2 * (index + step / 24)))
    image = Image.new("RGB", (600, 200), "white")
    ImageDraw.Draw(image).line(points, fill="#1A1C1F", width=3, joint="curve")
    return store_image(uploader, image, file_name="signature.png", image_format="PNG")


def create_pdf(uploader: User, *, title: str, paragraphs: Sequence[str]) -> MediaFile:
    page = Image.new("RGB", (827, 1169), "white")
    canvas = ImageDraw.Draw(page)
    canvas.text((70, 70), uploader.company.name, fill="#135EAF", font_size=20)
    canvas.text((70, 100), title, fill="#1A1C1F", font_size=38)
    canvas.line((70, 160, 757, 160), fill="#135EAF", width=3)
    text = "\n\n".join(textwrap.fill(paragraph, width=62) for paragraph in paragraphs)
    canvas.text((70, 195), text, fill="#1A1C1F", font=ImageFont.load_default(22), spacing=10)
    return store_image(uploader, page, file_name=f"{title}.pdf", image_format="PDF")
