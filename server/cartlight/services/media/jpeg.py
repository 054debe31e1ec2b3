from io import BytesIO

from PIL import Image, ImageOps

from cartlight.errors import ImageTooLargeError, InvalidImageError

MAX_BYTES = 1024 * 1024
MAX_SIDE_PIXELS = 1200
QUALITY_LEVELS = (85, 70, 50)


def sanitize_jpeg(content: bytes) -> bytes:
    """Re-encode `content` upright and without metadata."""
    if len(content) > MAX_BYTES:
        raise ImageTooLargeError(f"The body exceeds {MAX_BYTES} bytes")
    try:
        image = decode_jpeg(content)
    except ImageTooLargeError:
        raise
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"The image exceeds {MAX_SIDE_PIXELS} px") from error
    except Exception as error:
        # Besides OSError, corrupt EXIF makes Pillow raise IndexError, TypeError and others.
        raise InvalidImageError("The body is not a complete JPEG") from error
    return encode_jpeg(image)


def decode_jpeg(content: bytes) -> Image.Image:
    # `open` reads only the header, so an oversized image is refused before its pixels are decoded.
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        if max(image.size) > MAX_SIDE_PIXELS:
            raise ImageTooLargeError(
                f"The image is {image.width} x {image.height} px; the limit is {MAX_SIDE_PIXELS} px"
            )
        return ImageOps.exif_transpose(image).convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    image.info.clear()
    for quality in QUALITY_LEVELS:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= MAX_BYTES:
            return output.getvalue()
    raise ImageTooLargeError(f"The re-encoded image exceeds {MAX_BYTES} bytes")
