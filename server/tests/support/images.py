from io import BytesIO

from PIL import ExifTags, Image


def build_image(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "seagreen").save(output, image_format, **save_options)
    return output.getvalue()


def build_photo_with_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Photographer"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return build_image(exif=exif, comment="Photographer", xmp=b"<creator>Photographer</creator>")
