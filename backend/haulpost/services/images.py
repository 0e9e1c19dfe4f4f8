"""Re-encodes an uploaded image, which drops its metadata and anything else that it carried."""

import io
from dataclasses import dataclass

from PIL import Image, ImageOps

from haulpost.errors import InvalidInputError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 50_000_000
FULL_EDGE_PX = 1600
THUMBNAIL_EDGE_PX = 720
JPEG_QUALITY = 82


@dataclass(frozen=True)
class EncodedImage:
    full: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_image(content: bytes) -> EncodedImage:
    image = _decode_upright(content)
    full, (width, height) = _encode_jpeg(image), image.size
    image.thumbnail((THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX), reducing_gap=1)
    return EncodedImage(full, _encode_jpeg(image), width, height)


def _decode_upright(content: bytes) -> Image.Image:
    too_large_error = InvalidInputError(
        "photo_too_large", f"file: must have at most {MAX_PIXEL_COUNT} pixels", field="file"
    )
    try:
        source = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise too_large_error
        source.draft(None, (FULL_EDGE_PX, FULL_EDGE_PX))
        ImageOps.exif_transpose(source, in_place=True)
        image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, ValueError, SyntaxError) as error:  # Pillow raises all three for bad data.
        message = f"file: must be an undamaged image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidInputError("invalid_photo", message, field="file") from error
    image.thumbnail((FULL_EDGE_PX, FULL_EDGE_PX))
    # A new image has none of the source's comments, profiles or tags.
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image if image.mode == "RGBA" else None)
    return opaque_image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
