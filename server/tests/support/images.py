from io import BytesIO

from PIL import Image


def build_image_bytes(size=(40, 30), image_format="JPEG", *, mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
