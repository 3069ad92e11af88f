def get_summary(member, customer):
    return member.get(f"/customers/{customer.id}/bookings").json()


def merge_customers(admin, survivor, duplicate):
    body = {"duplicateId": duplicate.id}
    admin.post(f"/customers/{survivor.id}/merge", json=body).raise_for_status()


def test_customers_record_counts_bookings_and_no_shows(calendar, cashier, customer):
    missed = calendar.add_booking("10:00", customerId=customer.id)
    calendar.update_booking(missed, status="no_show")
    calendar.add_booking("11:00", customerId=customer.id)
    calendar.add_booking("11:30")

    summary = get_summary(cashier, customer)

    assert (summary["bookingCount"], summary["noShowCount"]) == (2, 1)
    assert [booking["status"] for booking in summary["items"]] == ["booked", "no_show"]


def test_booking_takes_the_customers_phone(shop, calendar):
    customer = shop.add_customer(phone="+6281200000001")

    assert calendar.add_booking("10:00", customerId=customer.id)["phone"] == customer.phone


def test_merge_moves_bookings_to_the_survivor(shop, calendar, admin, customer):
    duplicate = shop.add_customer(name="Budi S")
    calendar.add_booking("10:00", customerId=duplicate.id)

    merge_customers(admin, customer, duplicate)

    assert get_summary(admin, customer)["bookingCount"] == 1


def test_booking_for_a_merged_customer_goes_to_the_survivor(shop, calendar, admin, customer):
    duplicate = shop.add_customer(name="Budi S")
    merge_customers(admin, customer, duplicate)

    assert calendar.add_booking("10:00", customerId=duplicate.id)["customerId"] == str(customer.id)


def test_booking_for_a_deleted_customer_keeps_only_the_name(calendar, admin, customer):
    admin.delete(f"/customers/{customer.id}")

    booking = calendar.add_booking("10:00", customerId=customer.id, name="Budi")

    assert (booking["customerId"], booking["name"]) == (None, "Budi")
