"""Rules for GTINs, the numbers that retail barcodes encode."""

GTIN_PATTERN = r"^([0-9]{8}|[0-9]{12,14})$"


def convert_to_gtin14(barcode: str) -> str:
    return barcode.zfill(14)


def has_valid_check_digit(barcode: str) -> bool:
    digits = [int(digit) for digit in convert_to_gtin14(barcode)]
    return (3 * sum(digits[0::2]) + sum(digits[1::2])) % 10 == 0


def is_variable_measure(barcode: str) -> bool:
    """Tell whether `barcode` has GS1 prefix 02 or 20-29, which shops assign to weighed goods."""
    return convert_to_gtin14(barcode).startswith(("002", "02"))
