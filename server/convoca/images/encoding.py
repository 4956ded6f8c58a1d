"""Copies the pixels of an upload into new JPEG files, so that none of its metadata remains."""

import struct
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from convoca.core.errors import ErrorCode, InvalidInputError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_PIXEL_COUNT = 50_000_000
FULL_SIZE = (4096, 4096)
THUMBNAIL_SIZE = (720, 720)
JPEG_QUALITY = 85
# What Pillow raises for a damaged or unknown file.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError, struct.error)


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    content: bytes
    thumbnail: bytes


def decode_pixels(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        pixels = source.convert("RGBA")
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)

    pixels.thumbnail(FULL_SIZE)
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_image(file: BinaryIO) -> EncodedImage:
    try:
        image = decode_pixels(file)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            ErrorCode.IMAGE_TOO_LARGE, f"the image has more than {MAX_PIXEL_COUNT} pixels"
        ) from error
    except DECODING_ERRORS as error:
        raise InvalidInputError(
            ErrorCode.INVALID_IMAGE, f"the file is not a complete image in {ACCEPTED_FORMATS}"
        ) from error

    (width, height), content = image.size, encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(width, height, content, thumbnail=encode_jpeg(image))
