from decimal import ROUND_HALF_UP, Decimal


def calculate_percentage(amount: int, percent: Decimal) -> int:
    """Return `percent` of `amount` in whole rupiah, rounded half up."""
    return int((amount * percent / 100).to_integral_value(ROUND_HALF_UP))


def format_number(value: int) -> str:
    """Group thousands with dots, as the app does in both languages."""
    return f"{value:,}".replace(",", ".")
