"""The paths of the Open Food Facts routes that a contribution calls."""

import re

READ_PATH = re.compile("/api/v2/product/")
WRITE_PATH = "/cgi/product_jqm2.pl"
UPLOAD_PATH = "/cgi/product_image_upload.pl"
