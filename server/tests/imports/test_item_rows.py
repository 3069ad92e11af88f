import pytest

from tests.support.imports import (
    list_parsed_values,
    list_skipped_rows,
    list_warnings,
    parse_content,
)

LOYVERSE_HEADER = "Handle,Name,Category,Option 1 value,Option 2 value,Cost,Price [Kemang]"


def parse_items(*lines):
    return parse_content("\n".join(lines), "services")


def test_default_variant_is_named_beside_another():
    parsed_file = parse_items("Name,Variant,Price", "Wax,Regular,1", "Wax,Large,2", "Gel,Regular,3")

    assert list_parsed_values(parsed_file, "name") == [
        ("Wax - Regular",),
        ("Wax - Large",),
        ("Gel",),
    ]


def test_variant_without_a_name_belongs_to_the_item_with_its_handle():
    parsed_file = parse_items(
        LOYVERSE_HEADER, "wax,Wax,Styling,S,Matte,,1", "gel,Gel,,,,,2", "wax,,,L,Matte,,3"
    )

    assert list_parsed_values(parsed_file, "name", "category")[2] == ("Wax - L / Matte", "Styling")


def test_variant_under_a_merged_cell_belongs_to_the_item_above():
    parsed_file = parse_items("Nama,Varian,Harga", "Cat,Pendek,1", ",Panjang,2")

    assert list_parsed_values(parsed_file, "name") == [("Cat - Pendek",), ("Cat - Panjang",)]


def test_name_that_is_too_long_with_its_variant_is_skipped():
    parsed_file = parse_items("Name,Variant,Price", f"{'a' * 60},{'b' * 60},1")

    assert list_skipped_rows(parsed_file) == [(2, "too_long")]


@pytest.mark.parametrize(
    ("text", "expected_minimum"),
    [
        ("variable", None),
        ("Mulai dari Rp 150.000", 150_000),
        ("150.000+", 150_000),
        ("150.000 - 300.000", 150_000),
    ],
)
def test_variable_price_is_an_open_price(text, expected_minimum):
    parsed_file = parse_items("Name,Price", f"Cat,{text}")

    assert list_parsed_values(parsed_file, "is_open_price", "price") == [(True, expected_minimum)]


def test_blank_price_in_a_handmade_sheet_is_not_an_open_price():
    assert list_skipped_rows(parse_items("Name,Price", "HAIRCUTS,")) == [(2, "missing_price")]


@pytest.mark.parametrize("text", ["20000", "20.000", "Rp 20.000"])
def test_amount_in_the_commission_column_is_rupiah(text):
    parsed_file = parse_items("Nama,Harga,Komisi", f"Potong,50000,{text}")

    assert list_parsed_values(parsed_file, "commission_pct", "commission_amount") == [
        (None, 20_000)
    ]


@pytest.mark.parametrize(
    ("header", "cells", "expected"),
    [
        ("Name,Price,Stock", "Wax,1,0", "product"),
        ("Name,Price,Cost", "Wax,1,500", "product"),
        ("Name,Price,Category", "Wax,1,Retail", "product"),
        ("Name,Price,Cost,Duration", "Cat,1,500,60", "service"),
        ("Nama produk,Harga", "Potong,1", None),
        ("Items Name,Basic - Price,In Stock,Cost Amount", "Potong,1,0,0", None),
    ],
)
def test_type_is_inferred_from_the_other_columns(header, cells, expected):
    assert list_parsed_values(parse_items(header, cells), "inferred_type") == [(expected,)]


def test_block_takes_its_type_from_its_header():
    parsed_file = parse_items("Layanan,Harga", "Potong,1", "Produk,Harga", "Wax,2")

    assert list_parsed_values(parsed_file, "inferred_type") == [("service",), ("product",)]


def test_stock_column_of_the_branch_is_chosen():
    parsed_file = parse_items("Name,Price,In stock [Depok],In stock [Kemang]", "Wax,1,4,12")

    assert list_parsed_values(parsed_file, "stock") == [(12,)]


def test_fractional_stock_is_not_read_as_thousands():
    parsed_file = parse_items("Handle,Name,Price,In stock", "wax,Wax,1,2.500")

    assert list_parsed_values(parsed_file, "stock") == [(None,)]
    assert list_warnings(parsed_file) == [(2, "invalid_count")]
