def test_update_of_one_rate_keeps_the_other(admin, barber):
    admin.patch(f"/staff/{barber.id}/pay-rates", json={"monthlyBasePay": 1_500_000})

    admin.patch(f"/staff/{barber.id}/pay-rates", json={"dailyAllowance": 25_000})

    rates = admin.get(f"/staff/{barber.id}/pay").json()["rates"]
    assert rates == {"monthlyBasePay": 1_500_000, "dailyAllowance": 25_000, "dailyMinimum": 0}
