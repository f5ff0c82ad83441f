import random
from functools import cache
from io import BytesIO

from PIL import Image

PDF_BYTES = b"%PDF-1.4\n%%EOF\n"


@cache
def build_photo_bytes() -> bytes:
    """Return a JPEG of about 150 KB, the largest clock photo that the app sends."""
    noise = Image.frombytes("RGB", (150, 200), random.Random(0).randbytes(150 * 200 * 3))
    output = BytesIO()
    noise.resize((720, 960)).save(output, "JPEG", quality=60)
    return output.getvalue()
