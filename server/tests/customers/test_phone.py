from klimis.customers.phone import format_phone, normalize_phone
from tests.support.cases import load_cases, parametrize_cases

CASES = load_cases("phone-cases.json")


@parametrize_cases(CASES["normalization"])
def test_normalize_phone(case):
    assert normalize_phone(case["text"]) == case["expected"]


@parametrize_cases(CASES["formatting"])
def test_format_phone(case):
    assert format_phone(case["phone"]) == case["expected"]


@parametrize_cases(CASES["formatting"])
def test_formatted_phone_normalizes_to_the_original(case):
    assert normalize_phone(case["expected"]) == case["phone"]
